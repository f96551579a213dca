/** How long a transient message stays on screen. */
export const messageDurationsMs = { successToast: 3000, errorToast: 6000, pushBanner: 5000 };
