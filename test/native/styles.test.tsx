import { fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { colorsOf } from '@/components/ui/theme/tokens';
import { renderApp } from '../support/native';

const colors = colorsOf('light', 'sky');

test("NativeWind turns the classes and the theme's variables into a phone's styles", async () => {
  const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css.toString(), { inlineRem: 16 });

  const app = await renderApp();
  app.network.addPost({ text: 'The kiln is cooling', photos: 1 });
  await app.signIn();
  expect(await screen.findByText('The kiln is cooling')).toHaveStyle({
    color: colors.ink,
    fontSize: 15,
    lineHeight: 22,
  });
  expect(screen.getByRole('button', { name: 'Compose' })).toHaveStyle({
    position: 'absolute',
    width: 64,
    bottom: 100,
    backgroundColor: colors['accent-solid'],
  });

  fireEvent.press(screen.getByRole('button', { name: 'Filters' }));
  expect(await screen.findByText('Apply')).toHaveStyle({ color: colors['on-accent'] });
  const unstyled = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.className,
  );
  expect(unstyled.map(({ props }) => props.className)).toEqual([]);
});
