import { randomUUID } from "node:crypto";
import { getPeriodEndDate, getPeriodStartDate, metricsQuerySchema } from "@awning/contract";
import { fireEvent, screen } from "@testing-library/react-native";
import { formatAverageHours, formatRate } from "../../src/lib/format-metrics";
import { createTrendGeometry } from "../../src/lib/trend-geometry";
import { setNetworkConnected } from "../support/fake-device";
import { createFakeServer } from "../support/fake-server";
import { getButton, pressButton } from "../support/interactions";
import { applyChange, renderApp } from "../support/render-app";

const ZERO_VALUES = {
  newStores: 0,
  submissions: 0,
  approvals: 0,
  rejections: 0,
  approvalRate: null,
  averageApprovalHours: null,
};
const VALUES = {
  newStores: 5,
  submissions: 4,
  approvals: 3,
  rejections: 1,
  approvalRate: 0.75,
  averageApprovalHours: 2.54,
};
/** A Wednesday, years before the phone's clock. Only its periods have figures. */
const ACTIVE_DATE = "2020-01-08";

let server;
let user;
let currentDate;

beforeEach(() => {
  server = createFakeServer();
  user = server.addUser({ name: "Lin Wei" });
  currentDate = ACTIVE_DATE;
  const ranking = [
    { ...VALUES, rank: 1, userId: randomUUID(), name: "Ana Costa" },
    { ...ZERO_VALUES, rank: 2, userId: user.id, name: user.name },
  ];
  server.addRoute("GET /metrics", ({ query }) => {
    const { period, scope, date = currentDate } = metricsQuerySchema.parse(query);
    const trend = [-1, 0].map((offset) => {
      const startDate = getPeriodStartDate(period, date, offset);
      const hasFigures = startDate === getPeriodStartDate(period, ACTIVE_DATE);
      return { startDate, ...(hasFigures ? VALUES : ZERO_VALUES) };
    });
    const { startDate, ...totals } = trend[1];
    const endDate = getPeriodEndDate(period, date);
    return {
      scope,
      startDate,
      endDate,
      currentDate,
      totals,
      trend,
      ranking: scope === "company" ? [] : ranking,
    };
  });
});

const openDataOverview = () => renderApp({ server, user, initialUrl: "/data" });

function selectOption(role, name) {
  return applyChange(() => fireEvent.press(screen.getByRole(role, { name })));
}

function expectPeriod(label, approvalCount) {
  expect(screen.getByRole("heading", { name: label })).toBeOnTheScreen();
  const figures = screen
    .queryAllByLabelText(/^Approvals: /)
    .map(({ props }) => props["aria-label"]);
  expect(figures).toEqual(approvalCount === null ? [] : [`Approvals: ${approvalCount}`]);
}

it("shows five figures with described trends, and marks the own row of the ranking", async () => {
  await openDataOverview();

  for (const label of [
    "New stores: 5",
    "Submissions: 4",
    "Approvals: 3",
    "Approval rate: 75%",
    "Avg. approval hours: 2.5 h",
    "Approval rate trend. 7 Jan: no data, 8 Jan: 75%",
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  const [firstRow, secondRow] = screen.getAllByRole("listitem");
  expect(firstRow).toHaveTextContent("1Ana Costa2.5 h on average3");
  expect(secondRow).toHaveTextContent("—Lin WeiNo approvalsYou0");
  expect(secondRow).toHaveAccessibleName("Lin Wei · You · 0 approvals");
  expect(screen.queryAllByRole("radio")).toEqual([]);
});

it("steps from the server's date, shows a dash for a zero divisor and stops at the present", async () => {
  await openDataOverview();
  expect(getButton("Next day")).toBeDisabled();

  await pressButton("Previous day");
  expectPeriod("Tue 7 Jan 2020", 0);
  // The two quotients, and the rank of the member without approvals.
  expect(screen.getAllByText("—")).toHaveLength(3);

  await pressButton("Next day");
  expectPeriod("Wed 8 Jan 2020", 3);
  expect(getButton("Next day")).toBeDisabled();
});

it("keeps the date when the period changes, across a year boundary", async () => {
  await openDataOverview();
  await pressButton("Previous day");

  await selectOption("tab", "Week");
  expectPeriod("6 Jan – 12 Jan 2020", 3);
  expect(getButton("Next week")).toBeDisabled();
  await pressButton("Previous week");
  expectPeriod("30 Dec 2019 – 5 Jan 2020", 0);
  await selectOption("tab", "Month");
  expectPeriod("December 2019", 0);
  await pressButton("Next month");
  expectPeriod("January 2020", 3);
});

it("returns to today in one press, for every period length", async () => {
  await openDataOverview();
  await selectOption("tab", "Month");
  await pressButton("Previous month");
  await pressButton("Previous month");

  await pressButton("Today");

  expectPeriod("January 2020", 3);
  expect(screen.queryByRole("button", { name: "Today" })).toBeNull();
  await selectOption("tab", "Day");
  expectPeriod("Wed 8 Jan 2020", 3);
});

it("shows no figures of the previous period while the next one loads", async () => {
  await openDataOverview();
  const releaseResponse = server.delayResponse("GET /metrics");

  await pressButton("Previous day");
  expectPeriod("Tue 7 Jan 2020", null);

  await applyChange(releaseResponse);
  expectPeriod("Tue 7 Jan 2020", 0);
});

it("shows cached figures under their own date offline, and the new day on reconnect", async () => {
  const app = await openDataOverview();
  await applyChange(() => setNetworkConnected(false));
  currentDate = "2020-01-09";
  await app.restartApp("/data");
  expectPeriod("Wed 8 Jan 2020", 3);
  expect(screen.getByText("Offline – showing saved data")).toBeOnTheScreen();

  await pressButton("Previous day");
  expectPeriod("Tue 7 Jan 2020", null);
  expect(screen.getByText("You're offline")).toBeOnTheScreen();

  await pressButton("Next day");
  await applyChange(() => setNetworkConnected(true));
  expectPeriod("Thu 9 Jan 2020", 0);
});

it("moves to the new day when the tab is opened after midnight", async () => {
  await openDataOverview();
  await selectOption("tab", "Home");
  currentDate = "2020-01-09";

  await selectOption("tab", "Data");

  expectPeriod("Thu 9 Jan 2020", 0);
});

const getRequestedScope = () => server.getRequests("GET /metrics").at(-1).query.scope;

it("shows an approver without stores the company's figures and no other scope", async () => {
  user.roles = ["approver"];
  await openDataOverview();
  expect(getRequestedScope()).toBe("company");
  expect(screen.queryByRole("radio", { name: "Mine" })).toBeNull();
  expect(screen.queryAllByRole("listitem")).toHaveLength(0);
});

it("opens on the team for a leader, and switches the scope", async () => {
  user.roles = ["leader"];
  await openDataOverview();
  expect(screen.getByRole("radio", { name: "Team" })).toBeChecked();
  expect(getRequestedScope()).toBe("team");
  expect(screen.queryAllByRole("listitem")).toHaveLength(2);

  await selectOption("radio", "Mine");

  expect(getRequestedScope()).toBe("own");
});

it("formats rates and hours to one decimal", () => {
  expect([0, 2 / 3, 0.996, 1].map(formatRate)).toEqual(["0%", "66.7%", "99.6%", "100%"]);
  expect([0.01, 3.46, 12].map(formatAverageHours)).toEqual(["< 0.1 h", "3.5 h", "12 h"]);
});

describe("createTrendGeometry", () => {
  it.each([
    { values: [0, 1, 2], linePath: "M0,10L30,5L60,0", dotCount: 1 },
    { values: [0, 0, 0], linePath: "M0,10L30,10L60,10", dotCount: 1 },
    { values: [4, 4, 4], linePath: "M0,0L30,0L60,0", dotCount: 1 },
    { values: [null, null, null], linePath: "", dotCount: 0 },
  ])("plots $values", ({ values, linePath, dotCount }) => {
    const geometry = createTrendGeometry(values, 60, 10);
    expect(geometry.linePath).toBe(linePath);
    expect(geometry.dots).toHaveLength(dotCount);
  });

  it("leaves a gap at a null and draws an isolated value as a dot", () => {
    expect(createTrendGeometry([1, 0.5, null, 1, null], 40, 10)).toEqual({
      linePath: "M0,0L10,5",
      areaPath: "M0,10L0,0L10,5V10Z",
      dots: [{ x: 30, y: 0 }],
    });
  });
});
