'use no memo';

import {
  FlexWidget,
  type FlexWidgetStyle,
  ImageWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
} from 'react-native-android-widget';

import { PRIMARY_KEYS, type PrimaryKey } from '@/domain/rhythms';
import { formatValue } from '@/lib/numberFormat';
import type { ProfileContent } from '@/lib/widgetContent';
import { mixColors } from '@/theme/color';
import { MOON_IMAGES } from '@/theme/moonImages';
import { getSeriesColors } from '@/theme/palettes';
import type { WidgetColors } from '@/theme/widgetThemes';

import type { WidgetLayout } from './widgetLayout';
import { buildChartSvg, buildIconSvg } from './widgetSvg';

interface ProfileWidgetProps {
  content: ProfileContent;
  colors: WidgetColors;
  layout: WidgetLayout;
}

const ROW_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  flexDirection: 'row',
  alignItems: 'center',
};

/** Text that scales with the widget's size instead of the system font size, so that it fits. */
function SingleLineText(props: TextWidgetProps) {
  return <TextWidget maxLines={1} truncate="END" allowFontScaling={false} {...props} />;
}

function ValueRow({
  content,
  colors,
  layout,
  rhythmKey,
}: ProfileWidgetProps & { rhythmKey: PrimaryKey }) {
  const { scaleSize, valuesWidth, bodyHeight } = layout;
  const color = getSeriesColors(content.paletteId, colors.scheme)[rhythmKey];
  const value = content.biorhythm.values[rhythmKey];
  const iconSize = scaleSize(15);
  const iconGap = scaleSize(7);
  const valueWidth = scaleSize(44);
  const trackWidth = Math.max(valuesWidth - iconSize - iconGap - valueWidth, 0);
  const trackHeight = scaleSize(8);
  const fillWidth = Math.max(Math.round((trackWidth * (value + 100)) / 200), trackHeight);
  const barStyle = { height: trackHeight, borderRadius: trackHeight / 2 };

  return (
    <FlexWidget style={{ ...ROW_STYLE, height: Math.floor(bodyHeight / PRIMARY_KEYS.length) }}>
      <SvgWidget
        svg={buildIconSvg(rhythmKey, color)}
        style={{ width: iconSize, height: iconSize, marginRight: iconGap }}
      />
      <FlexWidget
        style={{
          ...barStyle,
          width: trackWidth,
          backgroundColor: mixColors(color, colors.background, 0.8),
        }}
      >
        <FlexWidget style={{ ...barStyle, width: fillWidth, backgroundColor: color }} />
      </FlexWidget>
      <SingleLineText
        text={formatValue(value)}
        style={{
          width: valueWidth,
          color: colors.text,
          fontSize: scaleSize(15),
          fontWeight: '700',
          textAlign: 'right',
        }}
      />
    </FlexWidget>
  );
}

function Footer({
  content: { criticalLabel, averageLabel, moon },
  colors,
  layout,
}: ProfileWidgetProps) {
  const { isWide, scaleSize, footerHeight } = layout;
  const fontSize = scaleSize(12);
  const moonSize = scaleSize(16);

  return (
    <FlexWidget style={{ ...ROW_STYLE, height: footerHeight }}>
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <SingleLineText
          text={criticalLabel ?? averageLabel}
          style={{
            color: criticalLabel ? colors.criticalText : colors.mutedText,
            fontSize,
            fontWeight: '500',
          }}
        />
      </FlexWidget>
      {isWide && (
        <SingleLineText
          text={moon.label}
          style={{ color: colors.mutedText, fontSize, marginRight: 6 }}
        />
      )}
      {isWide && (
        <ImageWidget
          image={MOON_IMAGES[moon.phaseName]}
          imageWidth={moonSize}
          imageHeight={moonSize}
          style={{ rotation: moon.rotationDegrees }}
        />
      )}
    </FlexWidget>
  );
}

export function ProfileWidget(props: ProfileWidgetProps) {
  const { content, colors, layout } = props;
  const { isWide, scaleSize, headerHeight, bodyHeight, valuesWidth, chartGap, chartWidth } = layout;

  return (
    <FlexWidget style={{ width: 'match_parent' }}>
      <FlexWidget style={{ ...ROW_STYLE, height: headerHeight }}>
        <FlexWidget style={{ width: 0, flex: 1 }}>
          <SingleLineText
            text={content.name}
            style={{ color: colors.text, fontSize: scaleSize(16), fontWeight: '700' }}
          />
        </FlexWidget>
        <SingleLineText
          text={content.dateLabel}
          style={{ color: colors.mutedText, fontSize: scaleSize(12), marginLeft: 6 }}
        />
      </FlexWidget>
      <FlexWidget style={{ ...ROW_STYLE, height: bodyHeight }}>
        <FlexWidget style={{ width: valuesWidth }}>
          {PRIMARY_KEYS.map((key) => (
            <ValueRow key={key} {...props} rhythmKey={key} />
          ))}
        </FlexWidget>
        {isWide && (
          <SvgWidget
            svg={buildChartSvg(content, colors, chartWidth, bodyHeight)}
            style={{ width: chartWidth, height: bodyHeight, marginLeft: chartGap }}
          />
        )}
      </FlexWidget>
      <Footer {...props} />
    </FlexWidget>
  );
}
