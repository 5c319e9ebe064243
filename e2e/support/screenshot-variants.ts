export const outputDirectory =
  process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
export const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

const LANGUAGES = ['en', 'de'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const allVariants = LANGUAGES.flatMap(language =>
  COLOR_SCHEMES.flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      language,
      colorScheme,
      viewport,
    })),
  ),
);

// Comma-separated substrings of variant names, such as "en-light-390,de-dark".
const filters = (process.env.SCREENSHOT_VARIANTS ?? '').split(',');

export const selectedVariants = allVariants.filter(({ name }) =>
  filters.some(filter => name.includes(filter)),
);

export const selectedLanguages = LANGUAGES.filter(language =>
  selectedVariants.some(variant => variant.language === language),
);
