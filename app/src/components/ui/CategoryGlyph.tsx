import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Category } from '../../api/types';
import { CATEGORY_GLYPHS, GLYPH_STROKE_WIDTH } from '../../theme/glyphs';

interface CategoryGlyphProps {
    category: Category;
    color: string;
    size: number;
}

export function CategoryGlyph({ category, color, size }: CategoryGlyphProps): ReactElement {
    const { fill, stroke } = CATEGORY_GLYPHS[category];
    return (
        <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
            {fill && <Path d={fill} fill={color} fillRule="evenodd" />}
            {stroke && (
                <Path
                    d={stroke}
                    fill="none"
                    stroke={color}
                    strokeWidth={GLYPH_STROKE_WIDTH}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            )}
        </Svg>
    );
}
