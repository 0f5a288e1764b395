import { readFileSync } from "node:fs";
import Handlebars from "handlebars";

const templateByName = new Map();

/** Renders templates/<name>.hbs. Handlebars escapes every value, so players' text stays text. */
export function renderTemplate(name, values) {
  if (!templateByName.has(name)) {
    const source = readFileSync(new URL(`../templates/${name}.hbs`, import.meta.url), "utf8");
    templateByName.set(name, Handlebars.compile(source));
  }
  return templateByName.get(name)(values);
}
