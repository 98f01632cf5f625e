@tailwind base;
@tailwind components;
@tailwind utilities;

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf');
}

@page {
  margin: 18mm;
}

@layer base {
  html {
    @apply bg-background text-text antialiased [color-scheme:dark];
    @apply print:bg-paper print:text-ink print:[color-scheme:light];
    scrollbar-color: theme('colors.border') transparent;
  }

  /* Keeps a focused step clear of the action bar. */
  html:has(ol:focus-within) {
    @apply scroll-pb-40;
  }

  body {
    @apply text-body [overflow-wrap:anywhere];
    /* Inter's contextual alternates would redraw what users type, such as the x of "3x5". */
    font-feature-settings: 'calt' 0;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-focus;
  }

  input::placeholder,
  textarea::placeholder {
    @apply font-normal text-textMuted;
  }
}

@layer components {
  .card {
    @apply rounded-2xl border border-border bg-surface;
  }

  .section-label {
    @apply text-captionStrong px-1 uppercase tracking-[1px] text-textMuted;
  }

  .header-arc {
    background: url('../assets/header-arc.png') right top / contain no-repeat;
  }

  .app-icon {
    background: url('../assets/icon.png') center / 112%;
  }
}
