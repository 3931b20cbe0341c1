import { expect } from '@playwright/test';

import { PICTURE, pixelAbove } from './coin-video';

/** Uses the app as a person does, by what its controls are called. */
export class Driver {
  complaints = [];

  constructor(page) {
    this.page = page;
  }

  role(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.role('button', name);
  }

  text(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  card(name) {
    return this.role('group', name);
  }

  field(name) {
    return this.role('textbox', name);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text)).toBeVisible();
  }

  async tap(...names) {
    for (const name of names) await this.button(name).click();
  }

  /** Taps a button, and then its namesake in the dialog that asks whether that is meant. */
  async confirm(name) {
    await this.tap(name);
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  tab(name) {
    return this.role('tab', name).click();
  }

  async chooseCountry(name) {
    await this.tap(/^Country: /);
    await this.field('Search countries').fill(name);
    await this.tap(name);
  }

  async firstRun(country = 'United Kingdom') {
    await this.page.goto('/');
    await this.chooseCountry(country);
    await this.tap('Get started');
  }

  async addVehicle({ name = 'Hatchback', type = 'Car', winter, spare } = {}) {
    await this.tap('Add vehicle');
    await this.field('Name').fill(name);
    await this.role('radio', type).click();
    if (winter) await this.role('switch', 'Winter tires').click();
    if (spare) await this.role('switch', 'Include the spare').click();
    await this.tap('Save');
    await expect(this.button('New check')).toBeVisible();
  }

  async startCheck(odometer) {
    await this.tap('New check');
    if (odometer) await this.field('Odometer').fill(odometer);
    await this.tap('Start measuring');
  }

  /** From a fresh install to the first groove. */
  async begin(country, vehicle) {
    await this.firstRun(country);
    await this.addVehicle(vehicle);
    await this.startCheck();
  }

  next() {
    return this.tap(/^(Next groove|Next tire|See result|Done)$/);
  }

  async gauge(...values) {
    for (const value of values) {
      await this.field('Depth').fill(String(value));
      await this.next();
    }
  }

  /** Leaves the remaining grooves unmeasured. */
  seeResult() {
    return this.tap('Back', 'See result');
  }

  async save() {
    await this.tap('Save');
    await expect(this.role('heading', 'Saved check')).toBeVisible();
  }

  /** Saves a check of the first few grooves, and returns to the vehicle. */
  async quickCheck(odometer, ...values) {
    await this.startCheck(odometer);
    await this.gauge(...values);
    await this.seeResult();
    await this.save();
    await this.tap('Back');
  }

  answer(question, reply) {
    return this.role('radiogroup', question).getByRole('radio', { name: reply }).click();
  }

  async openCamera() {
    await this.tap(/^(Open camera|New photo)$/);
    await this.cameraRunning();
  }

  cameraRunning() {
    return this.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  }

  async useQuarterPhoto() {
    await this.tab('Photo ruler');
    await this.tap(/^Change coin/);
    await this.role('radio', 'US quarter').click();
  }

  /** Where on the screen the photo shows the point `mm` above the floor of the groove. */
  async onPhoto(mm) {
    const box = await this.role('img', /^Your photo/)
      .locator('img')
      .first()
      .boundingBox();
    const [x, y] = pixelAbove(mm);
    return [box.x + (x / PICTURE.width) * box.width, box.y + (y / PICTURE.height) * box.height];
  }

  /** Taps each height, a point or so off, as a finger does. */
  async tapPhoto(...heightsMm) {
    for (const [index, mm] of heightsMm.entries()) {
      const [x, y] = await this.onPhoto(mm);
      await this.page.mouse.click(x + 1, y + (index % 2 ? -1 : 1), { delay: 30 });
    }
  }

  async photoReading(grooveMm) {
    await this.openCamera();
    await this.tap('Take photo');
    await this.tapPhoto(PICTURE.coinMm, 0, 0, grooveMm);
    await this.tap('Use this reading');
    await expect(this.button('New photo')).toBeVisible();
  }

  photoCount() {
    return this.page.evaluate(async () => (await (await caches.open('wearline')).keys()).length);
  }

  async sharedReport() {
    await this.tap('Share PDF');
    const frame = this.page.locator('iframe#report');
    return {
      html: await frame.getAttribute('srcdoc'),
      fileName: await frame.getAttribute('title'),
    };
  }
}
