export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const screenMargin = spacing.lg;

export const radii = { card: 12, sheet: 24, pill: 999 };

export const sizes = { control: 52, touchTarget: 44, icon: 20, smallIcon: 16 };
