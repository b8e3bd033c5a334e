import { startTestServer, type TestServer } from '../../dev/servers/testServer';
import type { Tag, TagList } from '../../src/api/generated';
import { type DisplayTag, toDisplayTag } from '../../src/domain/tag';
import { selectThemeName } from '../../src/store/deviceSlice';
import { selectOwnLists } from '../../src/store/listSelectors';
import { selectUnsentRecords } from '../../src/store/queueSelectors';
import { selectOwnTags } from '../../src/store/tagSelectors';
import { type ModelList, type ModelRecord, ReferenceModel } from './ReferenceModel';
import { SeededRandom } from './SeededRandom';
import { ServerAccount } from './ServerAccount';
import { SimulatedDevice } from './SimulatedDevice';
import { INITIAL_CLOCK_SKEWS_MS } from './environmentEvents';
import { runScenario } from './scenario';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let server: TestServer;
let otherUsersTags: DisplayTag[];

beforeAll(async () => {
  server = await startTestServer('sync');
  const otherUser = await ServerAccount.signUp(server.url);
  otherUsersTags = [await otherUser.createPublicTag()];
  // Retry timers never fire, so that the seed alone determines the order of events.
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterAll(async () => {
  jest.useRealTimers();
  await server.stop();
});

test.each(SEEDS)(
  'two devices and the server converge on what the user did (seed %i)',
  async seed => {
    const random = new SeededRandom(seed);
    const model = new ReferenceModel();
    const account = await ServerAccount.signUp(server.url);
    const devices = [0, 1].map(
      () => new SimulatedDevice(server.url, random.pickItem(INITIAL_CLOCK_SKEWS_MS)),
    );

    await runScenario({ account, devices, model, otherUsersTags, random });

    const { tags, lists } = await account.fetchRecords();
    devices.forEach(device => expectDeviceToMatchServer(device, tags, lists));
    expect(devices[0].select(selectThemeName)).toBe(devices[1].select(selectThemeName));
    expectRecordsToMatchModel(tags, model.tags);
    expectRecordsToMatchModel(lists, model.lists);
    for (const tag of tags) {
      expect(new Set(listIds(tag.photos))).toEqual(model.tags.get(tag.id)?.photoIds);
    }
    for (const list of lists) {
      expectSavesToMatchModel(
        list,
        model.lists.get(list.id),
        listIds([...tags, ...otherUsersTags]),
      );
      expectOrderToMatchModel(list, model.lists.get(list.id));
    }
  },
);

function listIds(records: { id: string }[]) {
  return records.map(record => record.id);
}

function indexById<RecordT extends { id: string }>(records: RecordT[]) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

function pickListValues({
  id,
  name,
  description,
  visibility,
  tagIds,
}: Omit<TagList, 'coverPhotoUrl'>) {
  return { id, name, description, visibility, tagIds };
}

function expectDeviceToMatchServer(device: SimulatedDevice, tags: Tag[], lists: TagList[]) {
  expect(device.select(selectUnsentRecords)).toEqual([]);
  expect(indexById(device.select(selectOwnTags))).toEqual(indexById(tags.map(toDisplayTag)));
  expect(indexById(device.select(selectOwnLists).map(pickListValues))).toEqual(
    indexById(lists.map(pickListValues)),
  );
  expect(device.fileStorage.photos.size).toBe(0);
}

/** Nothing is lost, duplicated or restored, and no field has a value that the user replaced. */
function expectRecordsToMatchModel(
  records: (Tag | TagList)[],
  modelRecords: Map<string, ModelRecord>,
) {
  const expectedIds = [...modelRecords].filter(([, record]) => !record.isDeleted).map(([id]) => id);
  expect(listIds(records).sort()).toEqual(expectedIds.sort());
  for (const record of records) {
    for (const [name, register] of Object.entries(modelRecords.get(record.id).fields)) {
      expect(register.listAllowedValues()).toContainEqual(record[name]);
    }
  }
}

function expectSavesToMatchModel(list: TagList, modelList: ModelList, existingTagIds: string[]) {
  expect(existingTagIds).toEqual(expect.arrayContaining(list.tagIds));
  for (const tagId of existingTagIds) {
    expect(modelList.getMembership(tagId).listAllowedValues()).toContain(
      list.tagIds.includes(tagId),
    );
  }
}

/** Saving a tag again moves it to the end, so only the tags that were saved once are compared. */
function expectOrderToMatchModel(list: TagList, modelList: ModelList) {
  const tagIds = list.tagIds.filter(tagId => modelList.getMembership(tagId).countWrites() === 1);
  const allowedOrders = modelList.order.listAllowedValues() as string[][];
  const matchingOrders = allowedOrders.filter(
    order =>
      order.filter(id => tagIds.includes(id)).join() ===
      tagIds.filter(id => order.includes(id)).join(),
  );
  expect(matchingOrders).not.toHaveLength(0);
}
