const MAX_SCHEDULED_COUNT = 50;

const pressListeners = new Set();

// For the browser's console and the browser tests; nothing is displayed.
window.previewNotifications = {
  scheduled: [],
  emitPress: () => pressListeners.forEach(listener => listener()),
};

export const notifications = {
  requestPermission: async () => true,
  hasPermission: async () => true,

  async replaceSchedule(schedule) {
    window.previewNotifications.scheduled = schedule
      .filter(({ timestamp }) => timestamp > Date.now())
      .slice(0, MAX_SCHEDULED_COUNT);
  },

  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
