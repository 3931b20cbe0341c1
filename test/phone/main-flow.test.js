import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Providers } from '../../src/components/shell/providers';
import { createPhone } from '../support/phone';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const find = (role, name) => screen.findByRole(role, { name }, { timeout: 10_000 });

async function tap(...names) {
  for (const name of names) fireEvent.press(await find('button', name));
}

async function startFirstCheck(region) {
  const phone = await createPhone();
  const ports = { ...phone.ports, locale: { languageTag: `en-${region}`, region } };
  renderRouter('src/app', {
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={METRICS}>
        <Providers ports={ports}>{children}</Providers>
      </SafeAreaProvider>
    ),
  });
  await tap('Get started', 'Add vehicle');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Hatchback');
  await tap('Save', 'New check', 'Start measuring');
  return phone;
}

test('from first run to a saved and shared check', async () => {
  const phone = await startFirstCheck('GB');
  for (const text of ['1,7', ...Array(11).fill('5')]) {
    fireEvent.changeText(screen.getByLabelText('Depth'), text);
    await tap(/^(Next|See result)/);
  }
  expect(await find('button', /^Front left, 1.7.mm, Check again$/)).toBeOnTheScreen();
  await tap('Save', 'Share PDF');
  expect(await find('heading', 'Saved check')).toBeOnTheScreen();
  expect(phone.shared).toMatchObject([
    { fileName: 'Tire check Hatchback 2027-06-15.pdf', paper: 'a4' },
  ]);
  expect(await phone.sqlite.getAllAsync('SELECT 1 FROM grooves')).toHaveLength(12);
});

test('every way of measuring, and the history, draw with native components', async () => {
  await startFirstCheck('US');
  await tap('7/32″');
  fireEvent.press(await find('tab', 'Photo ruler'));
  expect(await find('button', 'Open phone settings')).toBeOnTheScreen();
  fireEvent.press(await find('tab', 'Wear bars'));
  await tap('No', 'Try the US quarter', 'Yes', 'Condition and age');
  fireEvent.changeText(screen.getByLabelText('DOT code, last four digits'), '2321');
  await tap('Done', 'Back', 'See result', 'Why this verdict: Front left');
  expect(screen.getByText(/So the depth is 2 to under 4\/32″/)).toBeOnTheScreen();
  await tap('Save');
  await find('heading', 'Saved check');
  await tap('Back', 'History and wear trend');
  expect(await screen.findByText(/A trend needs two/)).toBeOnTheScreen();
});
