import { readFile, stat } from "node:fs/promises";
import { cleanLine } from "../../functions/domain/text.js";
import { UsageError } from "../commandLine.js";

const MAX_FILE_BYTES = 50 * 1024 * 1024;

/**
 * @typedef {object} CourtRecord
 * @property {string} label The OpenStreetMap id, or the record's position in the file.
 * @property {string | null} sourceId Such as "way/42563467".
 * @property {number} lat NaN when the record has no position.
 * @property {number} lng
 * @property {Record<string, string>} tags
 * @property {boolean} isOutlineNode True for an untagged node that only shapes a way.
 */

/** @returns {Promise<CourtRecord[]>} The records of an Overpass JSON or GeoJSON file. */
export async function readRecords(filePath) {
  const json = await readJson(filePath);
  if (/error/i.test(json?.remark ?? "")) {
    throw new UsageError(`${filePath} is an incomplete Overpass result: ${json.remark}`);
  }
  const items = json?.type === "Feature" ? [json] : (json?.elements ?? json?.features ?? json);
  if (!Array.isArray(items) || (items.length > 0 && !items.some((item) => item?.type))) {
    throw new UsageError(`${filePath} must be Overpass JSON ("elements") or GeoJSON ("features").`);
  }

  const nodeById = new Map(
    items.filter((item) => item?.type === "node").map((node) => [node.id, node]),
  );
  const outlineNodeIds = new Set(items.flatMap((item) => item?.nodes ?? []));
  return items.map((item, index) => {
    const isFeature = item?.type === "Feature" || Boolean(item?.geometry?.coordinates);
    const { sourceId, points, tags } = isFeature
      ? parseFeature(item)
      : parseElement(item ?? {}, nodeById);
    return {
      label: sourceId ?? `record ${index + 1}`,
      sourceId,
      ...getCenter(points),
      tags: cleanTags(tags),
      isOutlineNode: !tags && outlineNodeIds.has(item?.id),
    };
  });
}

async function readJson(filePath) {
  try {
    const { size } = await stat(filePath);
    if (size > MAX_FILE_BYTES) throw new Error(`it has ${size} bytes, and the limit is 50 MB`);
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new UsageError(`Cannot read ${filePath} as UTF-8 JSON: ${cleanLine(error.message)}`);
  }
}

function parseFeature({ id, properties, geometry }) {
  const osmId = [id, properties?.["@id"], properties?.id].find((value) =>
    /^(node|way|relation)\/\d+$/.test(value),
  );
  return {
    sourceId: osmId ?? null,
    points: listPoints(geometry?.coordinates),
    tags: properties?.tags ?? properties,
  };
}

/** Flattens GeoJSON coordinates of any depth. */
function listPoints(coordinates) {
  if (!Array.isArray(coordinates)) return [];
  if (Array.isArray(coordinates[0])) return coordinates.flatMap(listPoints);
  return [{ lat: coordinates[1], lon: coordinates[0] }];
}

function parseElement(element, nodeById) {
  const sourceId = element.id ? `${element.type}/${element.id}` : null;
  return {
    sourceId,
    points: getElementPoints(element, nodeById).filter(Boolean),
    tags: element.tags,
  };
}

/** Overpass gives a way's position differently for `out center`, `out bb`, `out geom` and `out body`. */
function getElementPoints({ center, bounds, geometry, nodes, lat, lon }, nodeById) {
  if (center) return [center];
  if (bounds) {
    return [
      { lat: bounds.minlat, lon: bounds.minlon },
      { lat: bounds.maxlat, lon: bounds.maxlon },
    ];
  }
  if (Array.isArray(geometry)) return geometry;
  if (Array.isArray(nodes)) return nodes.map((nodeId) => nodeById.get(nodeId));
  return [{ lat, lon }];
}

/** Returns the centre of the bounding box, as Overpass does. */
function getCenter(points) {
  const getMidpoint = (values) => {
    const numbers = values.map(parseCoordinate).sort((first, second) => first - second);
    return (numbers[0] + numbers.at(-1)) / 2;
  };
  return {
    lat: getMidpoint(points.map((point) => point.lat)),
    lng: getMidpoint(points.map((point) => point.lon)),
  };
}

/** Number alone would turn null and "" into 0. */
function parseCoordinate(value) {
  return String(value ?? "").trim() === "" ? NaN : Number(value);
}

function cleanTags(tags) {
  const entries = Object.entries(tags ?? {}).map(([key, value]) => [
    key.trim().toLowerCase(),
    String(value ?? "").trim(),
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ""));
}
