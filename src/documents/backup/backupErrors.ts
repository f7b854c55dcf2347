import { AppError } from '../../domain/AppError';

export function createForeignFileError(): AppError {
  return new AppError(
    'invalid_input',
    'This file isn’t a Tillway backup. Choose a file whose name starts with “tillway-backup”.',
  );
}

export function createNewerVersionError(): AppError {
  return new AppError(
    'invalid_input',
    'This backup was made by a newer version of Tillway. Update the app, then try again.',
  );
}

export function createTruncatedFileError(): AppError {
  return new AppError(
    'invalid_input',
    'This backup is incomplete: the end of the file is missing. Copy or download it again.',
  );
}

/** `problem` completes the sentence, as in "line 12 can’t be read". */
export function createEditedFileError(problem: string): AppError {
  return new AppError(
    'invalid_input',
    `This backup has been edited or damaged: ${problem}. Use the original file, or an earlier backup.`,
  );
}
