import { getOfflineData } from "./runtime";

import { startSession } from "@/stores/session";
import { buildGame } from "@/test/builders/game";
import { buildProfile, TOKENS } from "@/test/builders/profile";
import { fakeApi } from "@/test/fakeApi";
import { createFakeDevice } from "@/test/fakeDevice";

const { files } = createFakeDevice();

async function switchAccountWithQueuedAdd() {
  const [firstProfile, secondProfile] = [buildProfile(), buildProfile()];
  await startSession(TOKENS, firstProfile);
  const firstData = getOfflineData(firstProfile.id, files);
  await firstData.collection.addCopies([{ game: buildGame() }]);
  await startSession(TOKENS, secondProfile);
  return { firstData, secondData: getOfflineData(secondProfile.id, files) };
}

test("an account does not see another account's queue", async () => {
  const { secondData } = await switchAccountWithQueuedAdd();

  expect(secondData.collection.store.getState().ownedCopies).toEqual([]);
});

test("a queue waits for its own account instead of using the next one's token", async () => {
  const { firstData } = await switchAccountWithQueuedAdd();

  await expect(firstData.collection.synchronize()).rejects.toMatchObject({ status: 401 });

  expect(fakeApi.getRequests("POST /copies")).toEqual([]);
  expect(firstData.collection.store.getState().ownedCopies).toHaveLength(1);
});
