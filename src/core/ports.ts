import type { ComponentType, Ref } from 'react';

import type { Garage } from './garage';
import type { Paper } from './tables/countries';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The app's private photo folder. */
export interface PhotoStore {
  keep(captureUri: string, name: string): Promise<void>;
  /** Deletes a capture that was not kept. */
  dropCapture(captureUri: string): Promise<void>;
  /** Deletes the captures of a run that was cut short. */
  dropAllCaptures(): Promise<void>;
  /** Null if the photo is missing. */
  uriOf(name: string): Promise<string | null>;
  /** Does nothing if the photo is missing. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}

export interface Capture {
  uri: string;
  width: number;
  height: number;
}

export interface Shutter {
  capture(): Promise<Capture>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  light: boolean;
  onReady: () => void;
  onUnavailable: () => void;
}

export type CameraAccess = 'granted' | 'unasked' | 'denied' | 'no-camera';

export interface Camera {
  access(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** `channelName` is what Android's settings call these notifications. */
  requestPermission(channelName: string): Promise<boolean>;
  /** There is one reminder, so this replaces any before it. */
  schedule(reminder: { at: Date; title: string; body: string }): Promise<void>;
  cancel(): Promise<void>;
}

export interface Reports {
  /** Resolves when the share sheet closes, whether or not anything was sent. */
  share(report: { html: string; fileName: string; paper: Paper }): Promise<void>;
  /** Deletes the files of earlier shares. */
  clear(): Promise<void>;
}

export type AdPlacement = 'vehicles' | 'saved-check';

interface AdSlot {
  /** Resolves once an ad has loaded, or to null if there is none. */
  show(placement: AdPlacement): Promise<{ Banner: ComponentType } | null>;
}

export interface Monitor {
  report(error: Error): void;
}

/** Everything outside the app's own code. An entry point builds these and hands them to Root. */
export interface Ports {
  openGarage(): Promise<Garage>;
  keyValue: KeyValueStore;
  photos: PhotoStore;
  camera: Camera;
  reminders: Reminders;
  reports: Reports;
  haptics: { tap(): void; success(): void };
  locale: { languageTag: string; region: string | null };
  system: {
    version: string;
    openSettings(): Promise<void>;
    reload(): Promise<void>;
    hideSplash(): void;
    /** Enlarges text on a host that does not apply the user's text size by itself. */
    textZoom?: number;
  };
  now(): Date;
  newId(): string;
  ads?: AdSlot;
  monitor?: Monitor;
}
