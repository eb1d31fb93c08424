// Text props that the players share.

// The players do not scroll, so larger text would push their buttons out of a short window.
export const SINGLE_LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 }

// Digits of equal width keep a running clock from jittering.
export const TIME_PROPS = { ...SINGLE_LINE_PROPS, style: { fontVariant: ['tabular-nums'] } }
