import times from 'lodash/times';
import { mkdirSync, readFileSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { BIN_FOLDER } from 'storage-module';
import { DAY_MS } from '../../src/hooks/fileIndex/rules/dates';
import { drawLandscape } from './drawLandscape';
import { tone } from './tone';
import { writeSparseFile } from './writeSparseFile';
import { writeZip } from './writeZip';

const CHAT = 'Android/media/com.example.chat/Chat';

/** `#` stands for a number. Each file is a little larger than the one before, and this many days older. */
const SETS: [path: string, count: number, sizeMB: number, ageDays: number, stepDays: number][] = [
  [`${CHAT}/Media/Chat Video/VID-01#.mp4`, 36, 150, 100, 21],
  [`${CHAT}/Media/Chat Images/IMG-01#.jpg`, 8, 1.2, 200, 50],
  [`${CHAT}/Media/Chat Voice Notes/PTT-01#.wav`, 4, 2, 240, 60],
  [`${CHAT}/Media/Chat Documents/Newsletter #.pdf`, 3, 9, 300, 30],
  [`${CHAT}/Databases/msgstore-2024-03-#.1.db.crypt15`, 5, 310, 30, -1],
  [`${CHAT}/Databases/msgstore.db.crypt15`, 1, 320, 0.4, 0],
  [`${CHAT}/.Shared/tmp#`, 3, 140, 40, 9],
  ['Podcasts/The Long Walk/Episode #.wav', 28, 115, 130, 14],
  ['VideoMaker/exports/Export #.mp4', 3, 420, 500, 20],
  ['VideoMaker/music/Loop #.mp3', 2, 6, 520, 10],
  ['VideoMaker/clips/VID_20#.mp4', 2, 45, 560, 3],
  ['PhotoEditor/.cache/layer#', 2, 60, 90, 5],
  ['PhotoEditor/settings.json', 1, 0.01, 3, 0],
];

/** What fills the sample phone, so that every suggestion has something behind it. */
export function writeSampleClutter(root: string, nowMs: number): void {
  const [clip, sound] = [readFileSync(join(__dirname, 'clip.mp4')), tone(2)];
  const ago = (days: number): number => nowMs - days * DAY_MS;
  function startOf(path: string, nth: number): string | Buffer {
    if (path.endsWith('.jpg')) return drawLandscape(20 + nth);
    return path.endsWith('.mp4') ? clip : path.endsWith('.wav') ? sound : `%PDF-1.7 ${path}`;
  }
  for (const [pattern, count, sizeMB, ageDays, stepDays] of SETS) {
    times(count, nth => {
      const path = pattern.replace('#', String(10 + nth));
      const sizeBytes = Math.round(sizeMB * (1e6 + 7001 * nth));
      writeSparseFile(
        join(root, path),
        startOf(path, nth),
        sizeBytes,
        ago(ageDays + nth * stepDays),
      );
    });
  }
  writeSparseFile(
    join(root, BIN_FOLDER, String(Math.floor(ago(20))), 'Movies/rehearsal.mp4'),
    clip,
    230e6,
    ago(80),
  );

  const course = times(3, nth => ({
    name: `Lesson ${nth + 1}.pdf`,
    content: Buffer.from(`%PDF-1.7 ${nth}`),
    sizeBytes: 14e6 + nth,
  }));
  writeZip(join(root, 'Download/guitar-course.zip'), course, ago(70));
  for (const { name, content, sizeBytes } of course)
    writeSparseFile(join(root, 'Documents/Guitar course', name), content, sizeBytes, ago(70));

  mkdirSync(join(root, 'OldScanner'));
  utimesSync(join(root, 'OldScanner'), new Date(ago(400)), new Date(ago(400)));
}
