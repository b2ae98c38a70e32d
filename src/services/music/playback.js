import { RESTART_AFTER_SEC } from '../../config/music';
import { createListeners } from '../../utils/listeners';
import { createQueue } from '../../utils/queue';
import { noteMusicStopped } from '../audio/mode';
import { logError } from '../log';
import { uriOfCopy } from './copies';
import { createDeck } from './deck';
import { listTracks } from './tracks';

// The playlist lives outside React, so that it moves on with the screen locked.

const SILENCE = { track: null, isPlaying: false, positionSec: 0 };

const enqueue = createQueue();
const changes = createListeners();
let music = { ...SILENCE, problem: null };
let deck = null;

function update(fields) {
  if (Object.keys(fields).every((name) => fields[name] === music[name])) return;
  music = { ...music, ...fields };
  changes.tell(music);
}

function pause() {
  deck?.pause();
  update({ isPlaying: false });
}

async function play() {
  await deck.play();
  update({ isPlaying: true });
}

function noteFailure() {
  update({ problem: `${music.track ? `“${music.track.title}”` : 'The playlist'} could not be played.` });
}

/** Commands take turns and never reject: a failure stops the music and is named in `problem`. */
function runCommand(command) {
  return enqueue(command).catch((error) => {
    logError('music', error);
    pause();
    noteFailure();
  });
}

function byRider(command) {
  return runCommand(() => {
    update({ problem: null });
    return command();
  });
}

async function load(track, shouldPlay) {
  if (!track) return;
  const uri = await uriOfCopy(track.fileName);
  deck ??= createDeck(onStatus);
  if (!shouldPlay) pause();
  // A new object, so that earlier reports can be told apart even if the track is the same.
  update({ track: { ...track }, positionSec: 0 });
  deck.load(uri, track.title);
  if (shouldPlay) await play();
}

function unload() {
  deck.close();
  deck = null;
  update(SILENCE);
}

async function placeInPlaylist() {
  const tracks = await listTracks();
  return { tracks, index: tracks.findIndex(({ id }) => id === music.track?.id) };
}

async function moveOn({ error, shouldPlay = true }) {
  if (error) noteFailure();
  const { tracks, index } = await placeInPlaylist();
  if (index + 1 < tracks.length) await load(tracks[index + 1], shouldPlay);
  else if (error) unload();
  else await load(tracks[0], false);
}

// A call, unplugged headphones or the lock screen can pause and resume the player behind our back.
async function follow() {
  const isPlaying = deck.isPlaying() ?? music.isPlaying;
  if (isPlaying && !music.isPlaying) await play();
  if (!isPlaying) noteMusicStopped();
  update({ isPlaying, positionSec: deck.positionSec() });
}

function onStatus(status) {
  const { track } = music;
  const isOver = status.didJustFinish || status.error;
  runCommand(() => track && track === music.track && (isOver ? moveOn(status) : follow()));
}

// Until the rider chooses, the first track stands ready.
async function loadIfEmpty() {
  if (!music.track) await load((await listTracks())[0], false);
  return music.track !== null;
}

const withTrack = (command) => byRider(async () => (await loadIfEmpty()) && command());

async function skip(step) {
  const { tracks, index } = await placeInPlaylist();
  await load(tracks[(index + step + tracks.length) % tracks.length], music.isPlaying);
}

async function seek(sec) {
  // Some files state no length.
  if (sec >= (music.track.durationSec || Infinity)) return moveOn({ shouldPlay: music.isPlaying });
  update({ positionSec: sec });
  await deck.seek(sec);
  // Android gives up audio focus during a seek, and only play() asks for it again.
  if (music.isPlaying) await play();
}

export const playTrack = (track) => byRider(() => load(track, true));

export const playMusic = () => withTrack(play);

export const pauseMusic = () => byRider(pause);

export const skipToNext = () => withTrack(() => skip(1));

export const skipToPrevious = () =>
  withTrack(() => (music.positionSec <= RESTART_AFTER_SEC ? skip(-1) : seek(0)));

export const seekMusicTo = (sec) => withTrack(() => seek(sec));

/** Stops a track that is being deleted. */
export const letGoOfTrack = (id) => byRider(() => music.track?.id === id && unload());

/** `{ track, isPlaying, positionSec, problem }`, the same object until something changes. */
export const getMusic = () => music;

export const onMusicChange = changes.listen;
