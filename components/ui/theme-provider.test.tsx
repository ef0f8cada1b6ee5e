import { render } from '@testing-library/react-native';

import { ServicesContext } from '@/lib/services/services';
import { createTestServices } from '@/test/test-services';

import { ThemeProvider } from './theme-provider';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('gives the %s preference to native views as %s', (preference, expectedScheme) => {
  const services = createTestServices();

  render(
    <ServicesContext value={services}>
      <ThemeProvider preference={preference}>{null}</ThemeProvider>
    </ServicesContext>,
  );

  expect(services.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
