import type { IconComponent } from '../../components/IconComponent';
import type { Tone } from '../../theme/theme';
import type { ArticleSection } from './ArticleSections';

export interface HelpTopic {
  id: string;
  icon: IconComponent;
  iconTone?: Tone;
  title: string;
  summary: string;
  sections: readonly ArticleSection[];
}
