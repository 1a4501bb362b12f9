import type { ReactNode } from 'react';
import { View, type TextStyle, type ViewStyle } from 'react-native';
import { Renderer } from 'react-native-marked';

import { Text } from '@/components/shared/Text';
import { openUrl } from '@/lib/openUrl';

const WEB_URL_PATTERN = /^https?:\/\//i;

/** Renders Markdown in which only http(s) links act and no image loads. The base class shows HTML as text. */
export class ArticleRenderer extends Renderer {
  override heading(content: ReactNode, style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="heading" style={style}>
        {content}
      </Text>
    );
  }

  override link(content: ReactNode, href: string, style?: TextStyle): ReactNode {
    if (!WEB_URL_PATTERN.test(href)) return this.renderInertText(content);
    return (
      <Text key={this.getKey()} role="link" onPress={() => void openUrl(href)} style={style}>
        {content}
      </Text>
    );
  }

  override image(_uri: string, description?: string): ReactNode {
    return this.renderInertText(description);
  }

  override linkImage(_href: string, _uri: string, description?: string): ReactNode {
    return this.renderInertText(description);
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _style?: ViewStyle,
    textStyle?: TextStyle,
    startNumber = 1,
  ): ReactNode {
    return (
      <View key={this.getKey()} className="gap-2 py-1.5">
        {items.map((item, index) => (
          <View key={index} className="flex-row gap-1">
            <Text
              variant="labelLarge"
              color="primary"
              className="min-w-5"
              style={{ lineHeight: textStyle?.lineHeight }}
            >
              {isOrdered ? `${startNumber + index}.` : '•'}
            </Text>
            <View className="flex-1">{item}</View>
          </View>
        ))}
      </View>
    );
  }

  private renderInertText(content: ReactNode): ReactNode {
    return (
      <Text key={this.getKey()} variant="bodyLarge" color="textSecondary">
        {content}
      </Text>
    );
  }
}
