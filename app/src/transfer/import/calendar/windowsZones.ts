import { fold } from '@/domain/text';
import { namedZone } from '@/domain/zones';
import type { Zone } from '@/domain/zones';
import { libraries } from '../libraries';

const LABEL = /^\((?:UTC|GMT)(?: ?([+-])(\d\d?)[:.](\d\d))?\) ?(.*)$/i;

/** Places that Outlook names, but neither Windows nor IANA names a zone after. */
const OTHER_PLACES: Record<string, string> = {
  arizona: 'America/Phoenix',
  alaska: 'America/Anchorage',
  hawaii: 'Pacific/Honolulu',
  brasilia: 'America/Sao_Paulo',
  mumbai: 'Asia/Kolkata',
  beijing: 'Asia/Shanghai',
  'abu dhabi': 'Asia/Dubai',
  'coordinated universal time': 'UTC',
};

const bareOffsets = new WeakSet<Zone>();

/** Whether a zone is only the offset in its label, and so knows no summer time. */
export const isOnlyAnOffset = (zone: Zone): boolean => bareOffsets.has(zone);

/** The zones that `Eastern Time` or `Berlin` may be. */
function zonesCalled(place: string): string[] {
  const city = `/${place.replaceAll(' ', '_')}`;
  const windowsName = `${place.replace(/ time$/, '')} standard time`;
  const listed = libraries.WINDOWS_TO_IANA_MAP.flatMap(({ windowsName: name, territory, iana }) =>
    iana.filter(
      (zone) =>
        zone.toLowerCase().endsWith(city) || (territory === '001' && name.toLowerCase() === windowsName),
    ),
  );
  return Object.hasOwn(OTHER_PLACES, place) ? [OTHER_PLACES[place]!] : listed;
}

/** A zone by Windows' name for it, or by Outlook's label, such as `(UTC-05:00) Eastern Time (US & Canada)`. */
export function windowsZone(label: string): Zone | undefined {
  const [named] = libraries.findIana(label, '001');
  if (named) return namedZone(named);
  const [whole, sign, hours = 0, minutes = 0, places = ''] = LABEL.exec(label.slice(0, 200)) ?? [];
  const offset = (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes));
  if (!whole || Math.abs(offset) > 14 * 3_600_000) return undefined;
  for (const place of fold(places).replace(/\(.*/, '').split(/[,/:]/)) {
    for (const zone of zonesCalled(place.trim()).map(namedZone)) {
      // The label gives the offset in winter, which is July south of the equator.
      if (zone && Math.min(zone(Date.UTC(2024, 0)), zone(Date.UTC(2024, 6))) === offset) return zone;
    }
  }
  const bare: Zone = () => offset;
  bareOffsets.add(bare);
  return bare;
}
