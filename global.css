@import 'tailwindcss';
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

/* These replace the HeroUI tokens whose defaults give text less than 4.5:1 contrast. */
@layer theme {
  :root {
    @variant light {
      --accent: #0869d4;
      --muted: #5f5f68;
      --warning: #c2410c;
      --danger: #cc1f30;
      --danger-foreground: #ffffff;
      --backdrop: rgba(0, 0, 0, 0.4);
      --surface-shadow: 0 1px 2px 0 rgba(0, 0, 0, 0.05);
    }

    @variant dark {
      --accent: #0a70e0;
      --muted: #a8a8b1;
      --warning: #fb8a2e;
      --danger: #ff7078;
      --danger-foreground: #18181b;
      --backdrop: rgba(0, 0, 0, 0.65);
      --surface-shadow: 0 1px 2px 0 rgba(0, 0, 0, 0.4);
    }
  }
}
