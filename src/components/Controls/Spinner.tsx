import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import type { Palette } from '@/constants/tokens'
import { usePalette } from '@/hooks/usePalette'

type SpinnerProps = { color?: keyof Palette; isDecorative?: boolean }

export const Spinner = ({ color = 'quiet', isDecorative }: SpinnerProps) => {
	const { t } = useTranslation()
	const palette = usePalette()
	return (
		<ActivityIndicator
			accessible={!isDecorative}
			accessibilityLabel={t('common.loading')}
			aria-hidden={isDecorative}
			color={palette[color]}
		/>
	)
}
