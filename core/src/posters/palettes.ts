/** `deep` keeps a contrast of at least 5.7 against both `hot` and `light`. */
export interface Palette {
  deep: string;
  mid: string;
  hot: string;
  light: string;
}

export const PALETTES = {
  velvet: {deep: '#2A0410', mid: '#A3122F', hot: '#F2A93B', light: '#FFF1D6'},
  midnight: {deep: '#070B2E', mid: '#2440B8', hot: '#7FC8FF', light: '#F2F6FF'},
  absinthe: {deep: '#04211C', mid: '#0E7A5F', hot: '#D4E85A', light: '#F4FBE3'},
  orchid: {deep: '#1C0536', mid: '#7426C9', hot: '#FF6FA5', light: '#FFEAF3'},
  ember: {deep: '#240A04', mid: '#D2431A', hot: '#FFB347', light: '#FFF3DF'},
  lagoon: {deep: '#03222E', mid: '#0B7C8F', hot: '#FF8A6B', light: '#FFF0E3'},
  noir: {deep: '#131318', mid: '#434656', hot: '#FF5148', light: '#F5F1E8'},
  flamingo: {deep: '#330722', mid: '#D61F69', hot: '#FFC857', light: '#FFF0F0'},
  brass: {deep: '#17110A', mid: '#7A5518', hot: '#E9BD5B', light: '#FBF0D2'},
  cobalt: {deep: '#0A1650', mid: '#1F57E6', hot: '#FFD23F', light: '#FFFBEA'},
  dusk: {deep: '#1E1238', mid: '#5B4B9E', hot: '#FFA98A', light: '#FFF0E6'},
  garden: {deep: '#10241A', mid: '#3E6B48', hot: '#F4A6B8', light: '#FDF1EC'},
} satisfies Record<string, Palette>;
