import { weekEnding } from "./week";

test.each([
  ["Europe/London", "2027-03-30", "2027-03-24"],
  ["Europe/London", "2027-11-02", "2027-10-27"],
  ["America/Santiago", "2027-09-07", "2027-09-01"],
])(
  "a week with a clock change in %s, ending %s, has seven distinct dates",
  (zone, today, oldest) => {
    setTimeZone(zone);
    const week = weekEnding(today);
    expect([new Set(week).size, week[0], week[6]]).toEqual([7, oldest, today]);
  },
);
