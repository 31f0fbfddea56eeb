#notification-banner,
#permission-prompt {
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f2f2f7;
  box-shadow: 0 8px 32px #0009;
  color: #111;
  font:
    15px/20px Inter-Regular,
    sans-serif;
}

#notification-banner {
  position: fixed;
  z-index: 10000;
  top: 8px;
  left: 8px;
  width: calc(100% - 16px);
  text-align: left;
  cursor: pointer;
}

#notification-banner strong {
  display: block;
  font-family: Inter-SemiBold, sans-serif;
  font-weight: normal;
}

#permission-prompt {
  width: 240px;
  text-align: center;
}

#permission-prompt form {
  display: flex;
  gap: 8px;
}

#permission-prompt button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: #dcdce4;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
