const LIGHT_IMPACT_DURATION_MS = 10;

export const haptics = {
  triggerLightImpact() {
    // Safari does not implement the Vibration API.
    navigator.vibrate?.(LIGHT_IMPACT_DURATION_MS);
  },
};
