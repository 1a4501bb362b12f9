export const radii = { chip: 10, control: 14, card: 18, sheet: 24 } as const;

/** The spacing scale in points, keyed like Tailwind's classes: `spacing[4]` equals `p-4`. */
export const spacing = { 1: 4, 2: 8, 3: 12, 4: 16, 5: 20, 6: 24, 8: 32, 12: 48 } as const;

/** Height that the floating tab bar and its raised button cover, excluding the safe area. */
export const TAB_BAR_CLEARANCE = 88;
