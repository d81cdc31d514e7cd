import { DisplayableError } from '../../types/errors';

const PROBLEM_MESSAGES = {
  notZip: 'This isn’t a backup file. Choose the .zip file that Fondly exported.',
  truncated: 'This backup is incomplete. It may not have finished copying, so download or copy it again.',
  damaged: 'Part of this backup is damaged. Try another copy of it, or an earlier backup.',
  encrypted: 'This file is protected by a password. Unzip it, zip it again without one, and choose the new file.',
  noDocument: 'This .zip file has no Fondly journal in it. A backup contains a file called data.json.',
  multipleDocuments: 'This .zip file holds more than one backup. Unzip it and zip just the one you want.',
  invalidJson: 'The journal in this backup can’t be read. If data.json was edited, try the original backup.',
  invalidRecord: 'Something in this journal isn’t as Fondly expects.',
  duplicateId: 'This journal lists the same thing twice.',
  brokenReference: 'This journal refers to something that isn’t in it.',
  newerVersion: 'This backup was made by a newer version of Fondly. Update the app, then try again.',
  unsafePath: 'This backup points to files outside itself, so it isn’t safe to import.',
  remotePath: 'This backup points to files on the internet. Fondly only imports files that are inside the backup.',
  valueTooLarge: 'Something in this journal is over one of Fondly’s limits.',
  documentTooLarge: 'This journal has more text than a backup can hold.',
  tooManyEntries: 'This journal has more files than a backup can hold.',
  entryTooLarge: 'One of this journal’s files is larger than a backup can hold.',
};

export type BackupProblem = keyof typeof PROBLEM_MESSAGES;

/** A refusal to import or export. `detail` is a sentence for the user that follows the message of `problem`. */
export class BackupError extends DisplayableError {
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, detail?: string) {
    const explanation = detail ? `${PROBLEM_MESSAGES[problem]} ${detail}` : PROBLEM_MESSAGES[problem];
    super(`${explanation}\n\nNothing on this phone has changed.`);
    this.problem = problem;
  }
}

/** Returns "See moments › no. 3 › startAt in data.json." for the path `['moments', 2, 'startAt']`. */
export function describeLocation(path: readonly PropertyKey[]): string {
  const segments = path.map((segment) => (typeof segment === 'number' ? `no. ${segment + 1}` : String(segment)));
  return segments.length === 0 ? 'See data.json.' : `See ${segments.join(' › ')} in data.json.`;
}
