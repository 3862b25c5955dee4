/** Stored settings, as the app writes them. */
export const settingsFor = (dueDate, patch = {}) => ({
  format: "1",
  settings: JSON.stringify({
    locale: "en",
    dueDate,
    weeklyReminder: { enabled: false, weekday: 1, hour: 19, minute: 0, notificationId: null },
    sizeMode: "glass",
    change: null,
    stoppedOn: null,
    onboarded: true,
    ...patch,
  }),
});

export const storedEntry = (id, week, text, createdAt = "2027-01-02T10:00:00.000Z") => ({
  [`journal/${id}`]: JSON.stringify({ id, week, text, createdAt, updatedAt: createdAt }),
});

export const storedAppointment = (id, patch = {}) => ({
  [`appointment/${id}`]: JSON.stringify({
    id,
    type: "scan",
    date: "2027-01-12T08:30:00.000Z",
    place: "Sf. Maria",
    askedQuestionIds: [],
    ownQuestions: [],
    toldNotes: "",
    createdAt: "2027-01-02T10:00:00.000Z",
    ...patch,
  }),
});

/** The day that is `days` after 6 January 2027, which is today in the tests. */
export const inDays = (days) => new Date(Date.UTC(2027, 0, 6 + days)).toISOString().slice(0, 10);
