export const network = {
  getIsOnline: () => navigator.onLine,

  /** Calls `listener(isOnline)` on each change. Returns the unsubscribe function. */
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
