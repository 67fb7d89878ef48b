import { day } from "../../../tests/support/builders";
import { weekStats } from "./week-stats";

const MET = 2450;
const statsOf = (totals) => weekStats(totals.map((totalMl) => day({ totalMl })));

test("an unfinished today doesn't break the streak", () => {
  expect(statsOf([MET, MET, MET, 0, MET, MET, 250]).streak).toBe("2");
});

test("today joins the streak once its goal is met", () => {
  expect(statsOf([MET, MET, MET, 0, MET, MET, MET]).streak).toBe("3");
});

test("a streak that reaches the oldest day kept gets a plus", () => {
  expect(statsOf(Array(7).fill(MET)).streak).toBe("7+");
});

test("going over a limit today ends the streak", () => {
  expect(weekStats([day({ totalMl: MET }), day({ totalMl: 3100, limitMl: 3000 })]).streak).toBe(
    "0",
  );
});

test("the average leaves out days with no drinks", () => {
  expect(statsOf([0, 0, 0, 0, 0, 2000, 1000]).averageMl).toBe(1500);
});

test("an empty week has no average", () => {
  expect(statsOf(Array(7).fill(0)).averageMl).toBeNull();
});
