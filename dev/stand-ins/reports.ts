import type { Reports } from '../../src/core/ports';

const FRAME_ID = 'report';

const clear = async () => document.getElementById(FRAME_ID)?.remove();

/** Hands the report to the browser's print dialog, which can save it as a PDF. */
export const printedReports: Reports = {
  async share({ html, fileName }) {
    await clear();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: FRAME_ID, title: fileName, srcdoc: html, hidden: true });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
  clear,
};
