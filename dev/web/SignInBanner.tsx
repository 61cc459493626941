import axios from 'axios';
import { useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { SentCode } from '../api/inbox';
import { TEST_LOGINS } from '../testLogins';
import { API_URL } from './apiUrl';

const POLL_INTERVAL_MS = 1000;

/** Shows the test logins and the latest sign-in code, since the dev API sends no mail. */
export function SignInBanner() {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      axios.get<SentCode | null>(`${API_URL}/dev/inbox`).then(
        (response) => setSentCode(response.data),
        () => setSentCode(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.banner}>
      <Text style={styles.text}>
        Test logins: {TEST_LOGINS.demo} (six months of trades), {TEST_LOGINS.empty}
      </Text>
      <Text style={[styles.text, styles.code]}>
        {sentCode ? `Code for ${sentCode.email}: ${sentCode.code}` : 'Your sign-in code will show here.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 2, padding: 8, backgroundColor: '#ffe9a8' },
  text: { color: '#2b2100', fontSize: 12, textAlign: 'center' },
  code: { fontWeight: 'bold' },
});
