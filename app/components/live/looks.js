/** The `fill`, `ink` and `icon` of a live state, wherever it is shown. One that is only a wait has no icon. */
export function lookOf(state, colors) {
  const offAir = { fill: colors.offAir, ink: colors.onOffAir };
  const looks = {
    onAir: { fill: colors.onAir, ink: colors.onOnAir, icon: 'mic' },
    muted: { fill: colors.inverseSurface, ink: colors.inverseOnSurface, icon: 'mic-off' },
    reconnecting: { ...offAir, icon: 'wifi-off' },
    ended: { ...offAir, icon: 'mic-off' },
  };
  return looks[state] ?? { fill: colors.surfaceVariant, ink: colors.onSurface };
}
