import { File } from '../expo-file-system';

/** Reads to the end of the stream, so it gets a streamed file's bytes. */
export async function copyAsync({ from, to }) {
  new File(to).write(new File(from).bytesSync());
}
