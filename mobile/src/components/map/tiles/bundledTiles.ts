/// <reference types="expo/types/metro-require" />

/** The files that the `tiles` command wrote. Metro finds them when it bundles; before a build there are none. */
const files = require.context('../../../../assets/tiles', false, /\.tile$/);
const paths = new Set(files.keys());

export const isBundled = (fileName: string): boolean => paths.has(`./${fileName}`);

export const bundledAsset = (fileName: string): number => files<number>(`./${fileName}`);
