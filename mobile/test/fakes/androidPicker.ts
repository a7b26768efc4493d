/** The day or time that the user picks in the next of Android's dialogs. */
export const androidPicker = { next: '' };

/** The native dialog answers with an instant: the part picked, and the rest from the old value. */
const dialog = (action, combine) => ({
  __esModule: true,
  default: {
    async open({ value, maximumDate = Infinity }) {
      const [day, time] = new Date(value).toLocaleString('sv').split(' ');
      const timestamp = new Date(combine(day, time)).getTime();
      return timestamp > maximumDate
        ? { action: 'dismissedAction' }
        : { action, timestamp, utcOffset: 0 };
    },
  },
});

export const dateDialog = dialog('dateSetAction', (_day, time) => `${androidPicker.next}T${time}`);
export const timeDialog = dialog('timeSetAction', (day) => `${day}T${androidPicker.next}`);
export const unusedDialog = { __esModule: true, default: null };
