// The timeline from top to bottom: the bands, the strip for one spot, then the hour labels.

export const BANDS_HEIGHT_PT = 26
export const STRIP_TOP_PT = BANDS_HEIGHT_PT + 1
export const STRIP_HEIGHT_PT = 4
export const LABELS_TOP_PT = STRIP_TOP_PT + STRIP_HEIGHT_PT + 1
