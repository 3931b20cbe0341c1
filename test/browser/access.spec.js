import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { tour } from './support/tour';

const USUAL = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };

const SETUPS = {
  light: { viewport: USUAL, colorScheme: 'light' },
  dark: { viewport: USUAL, colorScheme: 'dark' },
  small: { viewport: SMALL, colorScheme: 'light' },
  'large-text': { viewport: SMALL, colorScheme: 'dark', textZoom: 2 },
};

/** Runs in the page. Finds text that leaves its box or the screen, and controls under 44 points. */
function layoutFaults() {
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ opacityProperty: true }),
    );
  for (const element of shown('[dir=auto]:not(input)')) {
    const box = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    const outside =
      box.left < Math.max(0, parent.left) - 1 ||
      box.right > Math.min(innerWidth, parent.right) + 1 ||
      box.bottom > parent.bottom + 1;
    const onPhoto = element.closest('[aria-label^="Your photo"]');
    if (!onPhoto && (outside || element.scrollWidth > element.clientWidth + 1))
      faults.push(`clipped: ${element.textContent}`);
  }
  for (const element of shown('button, [role=button], [role=tab], [role=radio]')) {
    const { width, height } = element.getBoundingClientRect();
    if (Math.min(width, height) < 43.5) faults.push(`small: ${element.ariaLabel}`);
    if (!element.ariaLabel) faults.push(`unlabelled: ${element.textContent}`);
  }
  if (document.documentElement.scrollHeight > innerHeight) faults.push('the page overflows');
  return faults;
}

/** Saves the screen, and then each further screenful that it scrolls to. */
async function photograph(page, prefix) {
  const scrollTo = (screenful) =>
    page.evaluate((index) => {
      const scroller = [...document.querySelectorAll('div')].findLast(
        (element) =>
          /auto|scroll/.test(getComputedStyle(element).overflowY) && element.checkVisibility(),
      );
      const before = scroller.scrollTop;
      scroller.scrollTop = index * (scroller.clientHeight - 24);
      return index === 0 || scroller.scrollTop > before + 24;
    }, screenful);
  for (let index = 0; index < 6 && (await scrollTo(index)); index += 1) {
    await page.screenshot({ path: `${prefix}-${index}.png` });
  }
  await scrollTo(0);
}

for (const [name, setup] of Object.entries(SETUPS)) {
  test.describe(name, () => {
    test.use(setup);

    test('every screen passes axe, and nothing on it is clipped', async ({ cameraApp }) => {
      test.setTimeout(400_000);
      const { page } = cameraApp;
      let count = 10;
      await tour(cameraApp, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
        );
        expect.soft([...found, ...(await page.evaluate(layoutFaults))], screen).toEqual([]);
        if (process.env.SCREENSHOTS)
          await photograph(page, `${process.env.SCREENSHOTS}/${name}/${count++}-${screen}`);
      });
      await expect(cameraApp.text('This link does not')).toHaveCSS(
        'font-size',
        `${18 * (setup.textZoom ?? 1)}px`,
      );
    });
  });
}

test('the verdict is announced as it is typed, and the ruler is spoken', async ({ app }) => {
  await app.begin();
  await app.field('Depth').fill('1.7');
  await expect(app.page.locator('[aria-live=polite]').first()).toContainText('Check again');
  await expect(app.role('img', /^Depth ruler/)).toHaveAccessibleName(
    /1\.45–1\.95.mm\. Legal 1\.6, Recommended 3/,
  );
});
