import { DAY_MS, namedZone } from '@/domain/zones';
import type { Zone } from '@/domain/zones';
import { propertiesNamed, textIn, type Component } from '../contentLines';
import { partOf, repeatsOf, wallTimeOf, type Effort } from './repeats';
import { windowsZone } from './windowsZones';

export const UTC: Zone = () => 0;

function offsetIn(part: Component, name: string): number {
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)/.exec(textIn(part, name)) ?? [];
  return (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes));
}

/** A zone that the calendar spells out as a list of clock changes. */
function definedZone(definition: Component, horizon: number, effort: Effort): Zone | undefined {
  const changes = definition.parts
    .flatMap((part) => {
      const [from, to] = [offsetIn(part, 'TZOFFSETFROM'), offsetIn(part, 'TZOFFSETTO')];
      const start = wallTimeOf(textIn(part, 'DTSTART'));
      if (Number.isNaN(from + to + start)) return [];
      const rule = textIn(part, 'RRULE');
      const until = wallTimeOf(partOf(rule, 'UNTIL') ?? '') + DAY_MS || horizon;
      const listed = propertiesNamed(part, 'RDATE').flatMap(({ value }) => value.split(',').map(wallTimeOf));
      const repeats = /YEARLY/i.test(rule)
        ? repeatsOf(rule, start, Math.min(until, horizon), effort)
        : undefined;
      return [...(repeats ?? [start]), ...listed.filter(Boolean)].map((wall) => ({
        at: wall - from,
        from,
        to,
      }));
    })
    .sort((a, b) => b.at - a.at);
  const earliest = changes.at(-1);
  return earliest && ((instant) => changes.find(({ at }) => at <= instant)?.to ?? earliest.from);
}

/** Finds a zone by its label: an IANA name (perhaps behind a prefix), the file's own definition, or Windows' name or label. */
export function zoneFinder(
  components: Component[],
  horizon: number,
  effort: Effort,
): (label: string) => Zone | undefined {
  const definitions = new Map(
    components.filter(({ name }) => name === 'VTIMEZONE').map((zone) => [textIn(zone, 'TZID'), zone]),
  );
  const found = new Map<string, Zone | undefined>();
  function find(label: string): Zone | undefined {
    const path = label.split('/');
    const definition = definitions.get(label);
    return (
      (path.length > 1
        ? (namedZone(path.slice(-3).join('/')) ?? namedZone(path.slice(-2).join('/')))
        : undefined) ??
      (definition && definedZone(definition, horizon, effort)) ??
      windowsZone(label) ??
      namedZone(label)
    );
  }
  return (label) => {
    if (!found.has(label)) found.set(label, find(label));
    return found.get(label);
  };
}
