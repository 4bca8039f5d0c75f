import { t } from '@lingui/core/macro';
import { SECRET_LIES_BESIDE_JOURNAL } from '@/platform/keystore/keystore';
import { wayBackFromDecoy } from '../../unlock/decoyWords';

export interface Topic {
  title: string;
  text: string;
}

export const helpTopics = (): Topic[] => [
  {
    title: t`Plans and ratings`,
    text: t`An activity in the future is a plan. Once its time has passed, tap it to rate it, or to say that it didn’t happen. Plans and cancelled activities count in no chart.`,
  },
  {
    title: t`Colours`,
    text: t`Blue is a date, red is sex, and purple is both. An outline is a plan.`,
  },
  {
    title: t`Who suits you`,
    text: t`Compatibility counts overall ratings for a half, chemistry for three tenths and satisfaction for a fifth. A person needs two rated activities to be ranked.`,
  },
  {
    title: t`Moving to a new device`,
    text: t`There is no account and no sync. Back up here, take the file across, and choose Restore there. An export is for spreadsheets, and anyone can read it.`,
  },
  { title: t`If the decoy is erased`, text: wayBackFromDecoy() },
  {
    title: t`If you forget your PIN`,
    text: t`Nobody can reset it. Remove Diary with its data, then restore a backup.`,
  },
];

export const protectionTopics = (): Topic[] => [
  {
    title: t`Someone holding your device`,
    text: t`They get five guesses, then waits that grow to an hour. An open journal locks by itself when you leave it.`,
  },
  {
    title: t`Someone who makes you unlock it`,
    text: t`Give them the decoy PIN. Nothing done there reaches your own journal. A determined person can still tell that there is a decoy, and an empty one convinces nobody.`,
  },
  {
    title: t`Someone who copies your files`,
    text: SECRET_LIES_BESIDE_JOURNAL
      ? t`In a browser they can try every PIN on their own computer, so add a passphrase. Even that does not stop a browser extension or spyware that watches the open journal.`
      : t`They get only encrypted data, whose key stays in this phone’s secure storage. On a rooted or jailbroken phone, they could try every PIN.`,
  },
  {
    title: t`The makers of Diary, and the network`,
    text: t`They get nothing. Only what you choose to send leaves this device.`,
  },
  {
    title: t`What is not protected`,
    text: t`Anyone with your device can destroy the journal by removing Diary’s data, so keep a backup. Exports, messages and screenshots are not encrypted. No one has audited the app.`,
  },
];
