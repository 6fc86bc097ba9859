/** Stands in for the directory listing of react-native-blob-util, on the real file system. */
import {readdir} from 'node:fs/promises';

export default {fs: {ls: readdir}};
