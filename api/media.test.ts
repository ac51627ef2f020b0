import { getThumbnailUrl } from "./media";

test("an uploaded photo has a thumbnail", () => {
  expect(getThumbnailUrl("/media/box.jpg")).toBe("/media/box.thumbnail.jpg");
});

test("a photo that is still on the device is its own thumbnail", () => {
  expect(getThumbnailUrl("file:///documents/box.jpg")).toBe("file:///documents/box.jpg");
});
