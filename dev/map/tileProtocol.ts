import type { AddProtocolAction } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import { getSettings } from '../settingsStore';
import chicagoUrl from './data/chicago.pmtiles?url';
import worldUrl from './data/world.pmtiles?url';

/** Downloads the archive whole, because Chromium's cache fails concurrent range requests. */
function openArchive(name: string, url: string): PMTiles {
  let download: Promise<ArrayBuffer> | undefined;
  return new PMTiles({
    getKey: () => name,
    async getBytes(offset, length) {
      download ??= fetch(url).then(response => response.arrayBuffer());
      return { data: (await download).slice(offset, offset + length) };
    },
  });
}

const protocol = new Protocol();
protocol.add(openArchive('world', worldUrl));
protocol.add(openArchive('chicago', chicagoUrl));

/** Loads `pmtiles://<archive name>/{z}/{x}/{y}`. */
export const loadTile: AddProtocolAction = async (request, abortController) => {
  if (getSettings().map === 'tile_failure') {
    throw new Error(`map is "tile_failure": ${request.url}`);
  }
  const { data } = await protocol.tilev4(request, abortController);
  return { data: data as ArrayBuffer };
};
