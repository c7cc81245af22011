/** The countdown to a deadline that is still open, the same in every language. */
export const dDayText = (daysLeft: number): string => (daysLeft === 0 ? 'D-day' : `D-${daysLeft}`);
