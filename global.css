@import 'tailwindcss' source('./src');
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_700Bold';
  --font-bold: 'Inter_700Bold';
  --field-radius: 1rem;
  --breakpoint-xs: 22.5rem;
}

/* These replace HeroUI tokens, so that text has 4.5:1 contrast and overlays stand out. */
@layer theme {
  :root {
    @variant light {
      --accent: #0869d4;
      --muted: #5f5f68;
      --warning: #ea580c;
      --default: #e8e8eb;
      --surface-secondary: #f4f4f5;
      --danger: #cc1f30;
      --backdrop: rgba(0, 0, 0, 0.4);
      --surface-shadow: 0 1px 2px 0 rgba(0, 0, 0, 0.05);
      --overlay-shadow: 0 0 0 1px rgba(0, 0, 0, 0.08), 0 8px 28px 0 rgba(0, 0, 0, 0.2);
    }

    @variant dark {
      --accent: #0a70e0;
      --muted: #a8a8b1;
      --warning: #fb8a2e;
      --danger: #db2f3c;
      --default: #313136;
      --surface-secondary: #222226;
      --backdrop: rgba(0, 0, 0, 0.65);
      --surface-shadow: 0 1px 2px 0 rgba(0, 0, 0, 0.4);
      --overlay-shadow: 0 0 0 1px rgba(255, 255, 255, 0.18), 0 8px 28px 0 rgba(0, 0, 0, 0.6);
    }
  }
}
