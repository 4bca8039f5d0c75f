import type { Problem } from '@/domain/failure';
import type { NoteLabel } from '@/domain/imported';
import type { AddingProblems } from '@/journal/imports/problems';
import type { Counted, SizeLimit } from './limits';

type With<Codes extends string, Values = object> = Record<Codes, Values>;

/** A piece of the file, short enough for a message. */
interface Cell {
  cell: string;
}

interface HeadedCell extends Cell {
  heading: string;
}

/** What a cell had to be, to be read. */
export type Expected = 'time' | 'end' | 'offset' | 'kind' | 'answer' | 'rating' | 'duration' | 'value';

/** Why nothing of a file is read. */
export interface FileProblems
  extends
    With<'emptyFile' | 'unknownFile' | 'wrongHealthPart' | 'oldExcelFile' | 'otherSpreadsheet'>,
    With<'damagedZip' | 'lockedZip' | 'unusualZip' | 'uselessZip' | 'damagedWorkbook'>,
    With<
      | 'noDates'
      | 'noRows'
      | 'tooManyCells'
      | 'noEvents'
      | 'tooManyRepeats'
      | 'noSexInHealth'
      | 'healthCutShort'
    > {
  fileTooLarge: { kind: SizeLimit; mostMegabytes: number; megabytes: number };
  tooManyRecords: { counted: Counted; most: number };
  tooManyColumns: { most: number };
}

/** Why a row, card or event is skipped. */
export interface SkipReasons
  extends
    With<'rowHasNoDate' | 'rowHasNoName' | 'rowAboveHeader' | 'rowTooWide' | 'damagedRecord'>,
    With<'cardHasNoName' | 'cardCutShort' | 'eventCutShort' | 'eventHasNoStart'>,
    With<
      'cellIsNoDate' | 'dateHasNoYear' | 'dateIsNoDay' | 'cellIsNoTime' | 'timeInDateUnread' | 'unknownKind',
      Cell
    >,
    With<'notAStart' | 'notARepeatDate' | 'unusualRepeat', Cell> {
  badRecord: { record: string; cause: Problem };
  offItsScale: HeadedCell & { outOf: number };
  notACount: HeadedCell & { most: number };
  notAsExported: HeadedCell;
}

/** What was adjusted in a record that is added. */
export interface Remarks
  extends
    With<
      'ratingOfPlan' | 'ratingLacksOverall' | 'satisfactionOfDate' | 'protectionOfDate' | 'soloWithPeople'
    >,
    With<'lastsSeveralDays' | 'photoIsALink' | 'photoIsDamaged'>,
    With<'unknownZone' | 'zoneByOffset' | 'otherCurrency', Cell> {
  cellUnread: HeadedCell & { expected: Expected };
  detailUnfit: Cell & { label: NoteLabel };
  durationOutOfRange: { minutes: number };
  ratingRounded: { heading: string; value: number; outOf: number; stars: number };
}

export interface ImportProblems extends FileProblems, SkipReasons, Remarks, AddingProblems {}

declare module '@/domain/failure' {
  interface ProblemValues extends FileProblems, SkipReasons, Remarks {}
}
