import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { NotificationListScreen } from "./NotificationListScreen";

import type { Schemas } from "@/api/types";
import { buildPage } from "@/test/builders/page";
import { fakeApi } from "@/test/fakeApi";
import { renderScreen } from "@/test/render";

const NOTIFICATION: Schemas["NotificationResponse"] = {
  id: "notification-1",
  category: "orders",
  title: "Jeu vendu",
  body: "Expédiez Ico avant le 11 janvier.",
  targetType: "order",
  targetId: "order-1",
  isRead: false,
  createdAt: "2027-01-04T10:00:00Z",
};

const api = {
  "GET /notifications": buildPage([NOTIFICATION]),
  "GET /notifications/unread": { unreadCount: 1, unreadOrderCount: 1 },
  "POST /notifications/read": null,
};

function expectReadRequest(expectedBody: object) {
  return waitFor(() =>
    expect(fakeApi.getRequests("POST /notifications/read")[0]?.body).toEqual(expectedBody),
  );
}

test("a notification opens its target and becomes read", async () => {
  const { navigations } = await renderScreen(NotificationListScreen, { api });

  fireEvent.press(await screen.findByText("Jeu vendu"));

  await expectReadRequest({ targetId: "order-1" });
  expect(navigations).toEqual([{ name: "OrderDetail", params: { orderId: "order-1" } }]);
});

test("a press marks a notification without a target read", async () => {
  const notification = { ...NOTIFICATION, targetType: null, targetId: null };
  await renderScreen(NotificationListScreen, {
    api: { ...api, "GET /notifications": buildPage([notification]) },
  });

  fireEvent.press(await screen.findByText("Jeu vendu"));

  await expectReadRequest({ notificationId: "notification-1" });
});

test("the header button marks every notification read", async () => {
  await renderScreen(NotificationListScreen, { api });

  fireEvent.press(await screen.findByRole("button", { name: "Tout marquer comme lu" }));

  await expectReadRequest({ targetId: null });
});
