import { byId, groupBy, indexBy } from '@/domain/grouping';
import type { Rows } from '../tables';
import { isAsImported, keptItsId } from './changes';
import { LINK_TARGETS, valueFieldsOf } from './contents';
import type { Contents, Link, LinkTable } from './contents';

type ActivityRow = Rows['activities'];

/** A spreadsheet keeps a day and time but no seconds, and nothing of what the app noted by itself. */
const NOT_IN_FILES = ['startAt', 'deletedPeople', 'ratingSkipped'];

/** Text is compared in the folded form that Search keeps, since a file may space it differently. */
function likenessIn(table: 'activities' | 'ratings'): (row: object | undefined) => unknown {
  const fields = Object.entries(valueFieldsOf(table));
  const names = fields.flatMap(([name, { searched }]) =>
    searched || NOT_IN_FILES.includes(name) ? [] : name,
  );
  names.push('searchText');
  // SQL gives yes and no as 1 and 0.
  const plain = (value: unknown): unknown => (typeof value === 'boolean' ? Number(value) : value);
  return (row) => row && names.map((name) => plain(Reflect.get(row, name)));
}

function namesBy<T extends LinkTable>(
  table: T,
  links: Link<T>[],
  targets: { id: string; nameKey: string }[],
): (activityId: string) => unknown[] {
  const [named, linked] = [byId(targets), groupBy(links, ({ activityId }) => activityId)];
  return (activityId) => {
    const names = (linked.get(activityId) ?? []).map((link) => named.get(link[LINK_TARGETS[table]])?.nameKey);
    return [...new Set(names)].sort();
  };
}

/** Gives all that a spreadsheet keeps of an activity of this side, as one text. */
function likenessOn(side: Contents): (activity: ActivityRow) => string {
  const peopleOf = namesBy('activityPeople', side.activityPeople, side.contacts);
  const tagsOf = namesBy('activityTags', side.activityTags, side.tags);
  const ratings = indexBy(side.ratings, 'activityId');
  const [ofActivity, ofRating] = [likenessIn('activities'), likenessIn('ratings')];
  return (row) =>
    JSON.stringify([ofActivity(row), ofRating(ratings.get(row.id)), peopleOf(row.id), tagsOf(row.id)]);
}

const mayBeCopy = (activity: ActivityRow): boolean => isAsImported(activity) && !keptItsId(activity);

interface Twins {
  here: ActivityRow;
  there: ActivityRow;
  /** Which of the two only repeats the other. */
  copy: ActivityRow;
}

/**
 * An export without ids that was imported again gives each activity a second id. Among those that only one side has,
 * an unedited import that equals one of the other side's is its copy.
 */
export function findTwins(
  ours: Contents,
  onlyHere: ActivityRow[],
  theirs: Contents,
  onlyThere: ActivityRow[],
): Twins[] {
  const isWorthIt = onlyHere.some(mayBeCopy)
    ? onlyThere.length
    : onlyHere.length && onlyThere.some(mayBeCopy);
  if (!isWorthIt) return [];
  const alikeHere = groupBy(onlyHere, likenessOn(ours));
  const likenessThere = likenessOn(theirs);
  return onlyThere.flatMap((there) => {
    const alike = alikeHere.get(likenessThere(there)) ?? [];
    const at = alike.findIndex((each) => mayBeCopy(each) || mayBeCopy(there));
    const [here] = at < 0 ? [] : alike.splice(at, 1);
    return here ? { here, there, copy: mayBeCopy(here) ? here : there } : [];
  });
}
