import type { Scene } from './scene';

/** Plants have the same colours in both themes. */
export const plantColors = {
  leafDark: '#2F7A4B',
  leafMedium: '#4C9E62',
  leafLight: '#7DC17F',
  leafPale: '#A9D68C',
  succulentDark: '#3B8672',
  succulentMedium: '#5DA88E',
  succulentLight: '#8FCBAE',
  highlight: '#FFFFFF',
  trunk: '#7B5638',
  cane: '#C9A067',
  fruitRed: '#E2533C',
  fruitOrange: '#F08A3C',
  fruitYellow: '#F6CF45',
  petal: '#EE8FA4',
  flowerCenter: '#F6C94C',
  budDark: '#8468C4',
  budLight: '#A98FDD',
  pot: '#CF7A4F',
  potShadow: '#B4623B',
  potRim: '#E0916A',
};

export const skyColors = {
  sun: '#FBC94A',
  hotSun: '#F7973A',
  innerHalo: '#FFE08A',
  outerHalo: '#FFE9A3',
  lightning: '#FBC94A',
};

export interface SceneColors {
  sky: [top: string, bottom: string];
  hills: [far: string, middle: string, near: string];
  /** Clouds, heat waves, the moon and stars. */
  weather: [front: string, back: string];
}

/** Every `sky` and `hills` colour has a contrast of at least 4.5:1 with the light theme's text. */
export const lightSceneColors: Record<Scene, SceneColors> = {
  clear: {
    sky: ['#CDE9F2', '#F8F3D6'],
    hills: ['#BFDDB0', '#97C88F', '#6FB07A'],
    weather: ['#FFFFFF', '#EDF6F8'],
  },
  mixed: {
    sky: ['#BFDEEE', '#EDF2DF'],
    hills: ['#B8D8B0', '#91C291', '#6CAB7A'],
    weather: ['#FFFFFF', '#F1F7FA'],
  },
  overcast: {
    sky: ['#CCD7DE', '#E9EDE6'],
    hills: ['#B9CFB6', '#98BA9B', '#77A583'],
    weather: ['#F9FBFC', '#AFBEC9'],
  },
  heat: {
    sky: ['#FBD3A8', '#FDF1CB'],
    hills: ['#E6DB9F', '#CFC880', '#ADB369'],
    weather: ['#EE9550', '#F3B06E'],
  },
  storm: {
    sky: ['#B4BFD0', '#DAE0DF'],
    hills: ['#A6BFAF', '#89AD97', '#6E9D80'],
    weather: ['#66758F', '#8F9DB3'],
  },
  frost: {
    sky: ['#C5DBF3', '#F0F5FB'],
    hills: ['#D3E4EE', '#B4D1DC', '#94BCC4'],
    weather: ['#FFFFFF', '#6FA0CF'],
  },
};

/** Every `sky` and `hills` colour has a contrast of at least 4.5:1 with the dark theme's text. */
export const darkSceneColors: Record<Scene, SceneColors> = {
  clear: {
    sky: ['#112B42', '#24474A'],
    hills: ['#2A553F', '#224833', '#1A3927'],
    weather: ['#A9C2CC', '#5F8091'],
  },
  mixed: {
    sky: ['#182F42', '#345358'],
    hills: ['#35624D', '#29523F', '#1F4231'],
    weather: ['#B4C8D3', '#5F7C8D'],
  },
  overcast: {
    sky: ['#212C34', '#3A494D'],
    hills: ['#3D5A4D', '#304C3F', '#243D31'],
    weather: ['#8496A2', '#52636F'],
  },
  heat: {
    sky: ['#3D2024', '#7A4526'],
    hills: ['#6B5C2E', '#544D27', '#3D3D20'],
    weather: ['#F2A65E', '#CE8046'],
  },
  storm: {
    sky: ['#191C30', '#333C50'],
    hills: ['#344E50', '#294142', '#1E3433'],
    weather: ['#7884A3', '#485270'],
  },
  frost: {
    sky: ['#14263C', '#28496A'],
    hills: ['#3B6076', '#2F5262', '#24444B'],
    weather: ['#E9F1FA', '#DCEBFA'],
  },
};
