import type { RecordType } from '@/domain/record-types/record-type';

import { html, type Html } from './html';

/** Each colour type also gets a shape, so that a black-and-white print keeps the types apart. */
const SHAPES = [
  'circle(50%)',
  'inset(6%)',
  'polygon(50% 0, 100% 96%, 0 96%)',
  'polygon(50% 0, 100% 50%, 50% 100%, 0 50%)',
  'polygon(33% 0, 67% 0, 67% 33%, 100% 33%, 100% 67%, 67% 67%, 67% 100%, 33% 100%, 33% 67%, 0 67%, 0 33%, 33% 33%)',
  'polygon(0 4%, 100% 4%, 50% 100%)',
  'inset(30% 0)',
  'polygon(0 0, 100% 0, 0 100%, 100% 100%)',
  'inset(0 30%)',
  'polygon(0 0, 100% 100%, 0 100%)',
];

export const SHAPE_STYLES = SHAPES.map((shape, index) => `.shape-${index} { clip-path: ${shape}; }`).join(
  '\n',
);

/** The marker of each type, by its name, which is unique. */
export type Markers = ReadonlyMap<string, Html>;

export function renderMarkers(recordTypes: readonly RecordType[]): Markers {
  const colorTypes = recordTypes.filter((recordType) => recordType.markerKind === 'color');
  const renderMarker = (recordType: RecordType): Html => {
    if (recordType.markerKind === 'emoji') return html`<i class="emoji">${recordType.emoji}</i>`;
    const shapeIndex = colorTypes.indexOf(recordType) % SHAPES.length;
    return html`<i class="shape shape-${shapeIndex}" style="background: ${recordType.color}"></i>`;
  };
  return new Map(recordTypes.map((recordType) => [recordType.name, renderMarker(recordType)]));
}

export function renderTypeName(name: string, markers: Markers): Html {
  return html`<span class="type-name">${markers.get(name) ?? null}<bdi>${name}</bdi></span>`;
}
