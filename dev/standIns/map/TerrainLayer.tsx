import { memo } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import type { Viewport } from './projection';
import { createTerrain } from './terrain';

// These imitate map tiles and are not part of the app's theme.
const PALETTES = {
  light: {
    land: '#EDEFF3',
    district: '#F3EEE4',
    park: '#CDE9D3',
    water: '#A9D3F0',
    street: '#FFFFFF',
    casing: '#D9DEE7',
    highway: '#FBE3A8',
  },
  dark: {
    land: '#172033',
    district: '#1C2539',
    park: '#17352F',
    water: '#14344F',
    street: '#29364D',
    casing: '#111A2B',
    highway: '#4A5266',
  },
};

interface Props {
  viewport: Viewport;
  colorScheme: 'light' | 'dark';
}

function Terrain({ viewport, colorScheme }: Props) {
  const palette = PALETTES[colorScheme];
  const terrain = createTerrain(viewport);

  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Rect width="100%" height="100%" fill={palette.land} />
      <Path d={terrain.districts} fill={palette.district} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={terrain.streets} stroke={palette.street} strokeWidth={1.6} />
        <Path d={terrain.parks} fill={palette.park} />
        <Path d={terrain.river} stroke={palette.park} strokeWidth={terrain.cellSizePx * 1.2} />
        <Path d={terrain.river} stroke={palette.water} strokeWidth={terrain.cellSizePx * 0.6} />
        <Path d={terrain.avenues} stroke={palette.casing} strokeWidth={5.5} />
        <Path d={terrain.avenues} stroke={palette.street} strokeWidth={3.5} />
        <Path d={terrain.highways} stroke={palette.casing} strokeWidth={8} />
        <Path d={terrain.highways} stroke={palette.highway} strokeWidth={6} />
      </G>
    </Svg>
  );
}

export const TerrainLayer = memo(Terrain);
