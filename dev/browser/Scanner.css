.camera {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: radial-gradient(circle, #3b4647, #101616);
  color: white;
  text-align: center;
}

.camera > * {
  width: 160px;
}

.camera button {
  padding: 14px 18px;
  border: 0;
  border-radius: 20px;
  background: white;
  color: #101616;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.camera img {
  border-radius: 6px;
  animation: focus 0.5s ease-out;
}

@keyframes focus {
  from {
    filter: blur(6px);
    transform: translate(70px, 20px) rotate(9deg) scale(0.6);
  }
}
