import type { Category, Place, Song } from '@/types/journal';

function buildCategory(name: string, colour: string): Category {
  return { id: `sample-category-${name}`, name, colour, builtIn: false, enabled: true };
}

function buildArtworkUrl(colour: string): string {
  const shapes = `<path fill="${colour}" d="M0 0h48v48H0z"/><circle cx="29" cy="19" r="7" fill="#FFF3C4"/><path fill-opacity=".35" d="M0 33q12-9 24-2t24-2v19H0z"/>`;
  return `data:image/svg+xml;base64,${btoa(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48">${shapes}</svg>`)}`;
}

function buildSong(title: string, artist: string, colour: string, favourite: boolean = true): Song {
  const id = `sample-${title.toLowerCase().replaceAll(' ', '-')}`;
  return { id, title, artist, artworkUrl: buildArtworkUrl(colour), url: null, favourite };
}

function buildPlace(
  name: string,
  region: string,
  lat: number,
  lng: number,
  favourite: boolean = true,
): Place {
  return { id: `sample-place-${name}`, name, region, lat, lng, favourite, source: 'custom' };
}

export const SAMPLE_CATEGORIES = {
  family: buildCategory('Family', '#CC6F2C'),
  travel: buildCategory('Travel', '#3F88B8'),
  friends: buildCategory('Friends', '#9A6BBB'),
  home: buildCategory('Home', '#4A9160'),
};

export const SAMPLE_SONGS = {
  thinAir: buildSong('Thin Air', 'Col Choir', '#7DA0C0'),
  paperLantern: buildSong('Paper Lantern', 'Odile Marsh', '#B23A20'),
  slowHarbour: buildSong('Slow Harbour', 'The Lanterns', '#DDA43F'),
  smallHours: buildSong('Small Hours', 'Juniper Row', '#86AD78'),
  homeward: buildSong('Homeward', 'Ferris', '#96627A'),
  saltAndApples: buildSong('Salt and Apples', 'Nell Okafor', '#E08A6C'),
  northbound: buildSong('Northbound', 'The Night Ferries', '#2F6F8F'),
  kettleSong: buildSong('Kettle Song', 'Bram and the Allotments', '#C9B75A', false),
};

export const SAMPLE_PLACES = {
  bristol: buildPlace('Bristol', 'United Kingdom', 51.455, -2.597),
  hydra: buildPlace('Hydra', 'Greece', 37.35, 23.466),
  chamonix: buildPlace('Chamonix', 'France', 45.924, 6.869),
  lisbon: buildPlace('Lisbon', 'Portugal', 38.725, -9.15),
  copenhagen: buildPlace('Copenhagen', 'Denmark', 55.676, 12.566),
  stIves: buildPlace('St Ives', 'United Kingdom', 50.211, -5.48),
  keswick: buildPlace('Keswick', 'United Kingdom', 54.601, -3.135),
  merzouga: buildPlace('Merzouga', 'Morocco', 31.099, -4.012, false),
};
