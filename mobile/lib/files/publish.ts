import { numberedName } from '@hitherly/core/delivery/files/fileName';

/** MediaStore tries a name and then 31 numbered forms of it. */
const FIRST_UNTRIED = 32;
const MOST_REFUSALS = 3;

export interface Publisher {
  isTaken(name: string): Promise<boolean>;
  /** Returns the name that the file got, or null when every one that MediaStore tried was taken. */
  publishAs(name: string): Promise<string | null>;
}

/** The core numbers a name past the app's own files, but cannot see those of other apps, which only MediaStore meets. */
export async function publishUnderFreeName(publisher: Publisher, name: string): Promise<string> {
  let candidate = name;
  let number = FIRST_UNTRIED;
  for (let refusals = 0; refusals < MOST_REFUSALS; refusals++) {
    const given = await publisher.publishAs(candidate);
    if (given !== null) return given;
    do candidate = numberedName(name, number++);
    while (await publisher.isTaken(candidate));
  }
  throw new Error('MediaStore took none of the names');
}
