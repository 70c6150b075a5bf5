// Writes the subset of https://wiki.openstreetmap.org/wiki/PBF_Format that a map needs.
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const BLOCK_ELEMENTS = 8000;
const SCALE = 1e7;
const MEMBER_TYPES = { node: 0, way: 1, relation: 2 };

const deltas = (values) => values.map((value, index) => value - (values[index - 1] ?? 0));

function encode(write) {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function frame(type, data) {
  const blob = encode((pbf) => {
    pbf.writeVarintField(2, data.length);
    pbf.writeBytesField(3, deflateSync(data));
  });
  const header = encode((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const size = Buffer.alloc(4);
  size.writeUInt32BE(header.length);
  return Buffer.concat([size, header, blob]);
}

function writeNodes(group, nodes, stringId) {
  const column = (read) => deltas(nodes.map(read));
  const ids = column(({ id }) => id);
  const lats = column(({ lat }) => Math.round(lat * SCALE));
  const lngs = column(({ lng }) => Math.round(lng * SCALE));
  const tagIds = nodes.flatMap(({ tags = {} }) => [
    ...Object.entries(tags).flat().map(stringId),
    0,
  ]);
  group.writeMessage(2, (_, pbf) => {
    pbf.writePackedSVarint(1, ids);
    pbf.writePackedSVarint(8, lats);
    pbf.writePackedSVarint(9, lngs);
    pbf.writePackedVarint(10, tagIds);
  });
}

function writeIdAndTags(pbf, { id, tags = {} }, stringId) {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
  pbf.writePackedVarint(3, Object.values(tags).map(stringId));
}

function writeWays(group, ways, stringId) {
  for (const way of ways) {
    group.writeMessage(3, (_, pbf) => {
      writeIdAndTags(pbf, way, stringId);
      pbf.writePackedSVarint(8, deltas(way.refs));
    });
  }
}

function writeRelations(group, relations, stringId) {
  for (const relation of relations) {
    const roles = relation.members.map(({ role }) => stringId(role));
    const types = relation.members.map(({ type }) => MEMBER_TYPES[type]);
    group.writeMessage(4, (_, pbf) => {
      writeIdAndTags(pbf, relation, stringId);
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, deltas(relation.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, types);
    });
  }
}

function dataBlock(elements, writeGroup) {
  const strings = new Map([[null, 0]]); // Index 0 is reserved as a separator.
  const stringId = (text) => strings.get(text) ?? strings.set(text, strings.size).get(text);
  const group = encode((pbf) => writeGroup(pbf, elements, stringId));
  const table = encode((pbf) => strings.forEach((_, text) => pbf.writeStringField(1, text ?? '')));
  const block = encode((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
  return frame('OSMData', block);
}

function* dataBlocks(elements, writeGroup) {
  let batch = [];
  for (const element of elements) {
    if (batch.push(element) < BLOCK_ELEMENTS) continue;
    yield dataBlock(batch, writeGroup);
    batch = [];
  }
  if (batch.length > 0) yield dataBlock(batch, writeGroup);
}

/**
 * Yields the bytes of an .osm.pbf, a block at a time, ready for `fs.promises.writeFile`.
 * Each argument is an iterable in id order: nodes `{id, lat, lng, tags?}`, ways
 * `{id, refs, tags?}` and relations `{id, members: [{type, ref, role}], tags}`.
 */
export function* encodeOsm({ nodes, ways, relations = [] }) {
  const header = encode((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  yield frame('OSMHeader', header);
  yield* dataBlocks(nodes, writeNodes);
  yield* dataBlocks(ways, writeWays);
  yield* dataBlocks(relations, writeRelations);
}
