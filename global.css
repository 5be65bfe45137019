@import 'tailwindcss' source(none);
@import 'uniwind';
@import 'heroui-native/styles';

@source './src';
@source './dev/**/*.tsx';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --text-lg: 1.0625rem;
  --text-lg--line-height: calc(23 / 17);
  --text-3xl: 1.75rem;
  --text-3xl--line-height: calc(34 / 28);
  --text-4xl--line-height: calc(44 / 36);
  --text-5xl: 2.75rem;
  --text-5xl--line-height: calc(52 / 44);
}

@theme inline static {
  /* HeroUI parses this colour in JavaScript, so it must be a plain value. */
  --color-default-hover: var(--fill-pressed);
  --color-track: var(--track);
  --color-salt: var(--salt);
  --color-salt-over: var(--salt-over);
  --color-systolic: var(--accent);
  --color-diastolic: var(--diastolic);
  --color-potassium: var(--diastolic);
  --color-pulse: var(--pulse);
  --color-steps: var(--success);
  --color-medication: var(--medication);
  --color-weight: var(--medication);

  /* Separates the header and the tab bar from the cards that scroll under them. */
  --shadow-bar: 0 0 0 2px var(--background);

  /* Illustrations and the camera look the same in both themes. */
  --color-white: #ffffff;
  --color-brand: #0a62d0;
  --color-brand-light: #1273e6;
  --color-brand-dark: #0a2f73;
  --color-brand-salt: #f5b544;
  --color-brand-text: #18181b;
}

@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --surface: #ffffff;
      --overlay: #ffffff;
      --backdrop: #00000073;
      --fill: #ececee;
      --default: #ececee;
      --segment: #ffffff;
      --fill-pressed: #dedee2;
      --track: #92929b;
      --separator: #e4e4e7;
      --foreground: #18181b;
      --muted: #5f5f68;
      --accent: #0a62d0;
      --accent-foreground: #ffffff;
      --success: #157a3c;
      --success-foreground: #ffffff;
      --warning: #8f5400;
      --danger: #bb1f2a;
      --danger-foreground: #ffffff;
      --salt: #c97a06;
      --salt-over: #b93c0b;
      --diastolic: #0b7f92;
      --pulse: #c92a62;
      --medication: #7344d8;
      --surface-shadow: 0 0 0 0 #00000000;
    }

    @variant dark {
      --background: #060607;
      --surface: #18181b;
      --overlay: #18181b;
      --backdrop: #000000b3;
      --fill: #27272a;
      --default: #27272a;
      --segment: #46464c;
      --fill-pressed: #343438;
      --track: #66666f;
      --separator: #2c2c30;
      --foreground: #fcfcfc;
      --muted: #a5a5ae;
      --accent: #4da3ff;
      --accent-foreground: #06121f;
      --success: #4ade80;
      --success-foreground: #06121f;
      --warning: #f5b544;
      --danger: #ff8585;
      --danger-foreground: #1f0606;
      --salt: #f5b544;
      --salt-over: #ff8551;
      --diastolic: #45d0e0;
      --pulse: #ff7aa8;
      --medication: #b197fc;
      --surface-shadow: 0 0 0 0 #00000000;
    }
  }
}
